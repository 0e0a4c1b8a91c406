import { isValidDate } from "@kolikry/domain";
import { Group, Text, TextInput } from "@mantine/core";
import { useDidUpdate } from "@mantine/hooks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

function DateFilter({ label, value, onChange, ...inputProps }) {
  // A year being typed passes through 0002, 0020 and 0202, which stay out of the URL.
  const [draft, setDraft] = useState(value);
  useDidUpdate(() => setDraft(value), [value]);

  function handleChange({ target }) {
    setDraft(target.value);
    if (target.value === "" || isValidDate(target.value)) onChange(target.value);
  }

  return (
    <Group component="label" gap={8} wrap="nowrap">
      <Text span size="sm" fw={700} c="dimmed">
        {label}
      </Text>
      <TextInput type="date" w={156} value={draft} onChange={handleChange} {...inputProps} />
    </Group>
  );
}

/** Calls `onChange({from})` or `onChange({to})` with a date, or "" when it is cleared. */
export function DateRangeFilter({ from, to, onChange }) {
  const { t } = useTranslation();
  return (
    <Group gap={8}>
      <DateFilter
        label={t("common.fromDate")}
        value={from}
        max={to}
        onChange={(date) => onChange({ from: date })}
      />
      <DateFilter
        label={t("common.toDate")}
        value={to}
        min={from}
        onChange={(date) => onChange({ to: date })}
      />
    </Group>
  );
}
