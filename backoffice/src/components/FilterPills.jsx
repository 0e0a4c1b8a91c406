import { Button, Group } from "@mantine/core";

/** `options` are `{value, label}`. `label` names the group for screen readers. */
export function FilterPills({ label, options, value, onChange }) {
  return (
    <Group role="group" aria-label={label} gap={6}>
      {options.map((option) => (
        <Button
          key={option.value}
          fz="sm"
          px={18}
          variant={option.value === value ? "filled" : "default"}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </Button>
      ))}
    </Group>
  );
}
