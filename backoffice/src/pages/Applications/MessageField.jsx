import { MAX_REASON_LENGTH } from "@kolikry/domain";
import { Stack, Textarea } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { SuggestionButtons } from "../../components/SuggestionButtons.jsx";

/** A message to the courier. Each of `suggestionNames` appends a sentence in their `locale`. */
export function MessageField({ locale, suggestionNames, value, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const isTooLong = value.length > MAX_REASON_LENGTH;
  const suggestions = suggestionNames.map((name) => ({
    label: t(`applications.suggestions.${name}.label`),
    text: t(`applications.suggestions.${name}.text`, { lng: locale }),
  }));

  function appendSentence(sentence) {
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
      <SuggestionButtons suggestions={suggestions} onSelect={appendSentence} />
    </Stack>
  );
}
