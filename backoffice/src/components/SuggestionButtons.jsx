import { Button, Group } from "@mantine/core";

/** `suggestions` are `{label, text}`: `label` in the reviewer's language, `text` in the courier's. */
export function SuggestionButtons({ suggestions, onSelect }) {
  return (
    <Group gap={6}>
      {suggestions.map(({ label, text }) => (
        <Button key={label} variant="light" size="xs" px={8} onClick={() => onSelect(text)}>
          {label}
        </Button>
      ))}
    </Group>
  );
}
