import { MAX_REASON_LENGTH } from "@kolikry/domain";
import { Button, Group, Stack, Textarea } from "@mantine/core";
import { useTranslation } from "react-i18next";

/** A message to the courier. Each of `suggestions` appends a sentence in the courier's `locale`. */
export function MessageField({ locale, suggestions, value, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const isTooLong = value.length > MAX_REASON_LENGTH;

  function appendSuggestion(name) {
    const sentence = t(`applications.suggestions.${name}.text`, { lng: locale });
    if (!value.includes(sentence)) onChange(`${value} ${sentence}`.trim());
  }

  return (
    <Stack gap={8}>
      <Textarea
        autosize
        value={value}
        error={isTooLong && t("errors.fields.max_length", { maxLength: MAX_REASON_LENGTH })}
        onChange={({ target }) => onChange(target.value)}
        {...inputProps}
      />
      <Group gap={6}>
        {suggestions.map((name) => (
          <Button
            key={name}
            variant="light"
            size="xs"
            px={8}
            onClick={() => appendSuggestion(name)}
          >
            {t(`applications.suggestions.${name}.label`)}
          </Button>
        ))}
      </Group>
    </Stack>
  );
}
