import { MAX_NAME_LENGTH } from "@kolikry/domain";
import { TextInput } from "@mantine/core";
import { useDebouncedCallback, useDidUpdate } from "@mantine/hooks";
import { mdiMagnify } from "@mdi/js";
import { useRef, useState } from "react";
import { Icon } from "./Icon.jsx";

const SEARCH_DELAY_MS = 250;

/** Calls `onChange(text)` when typing pauses. */
export function SearchField({ label, value, onChange, ...inputProps }) {
  const inputRef = useRef(null);
  const [draft, setDraft] = useState(value);
  const reportChange = useDebouncedCallback(onChange, SEARCH_DELAY_MS);

  // While the field has the focus, `value` lags behind what is being typed.
  useDidUpdate(() => {
    if (document.activeElement !== inputRef.current) setDraft(value);
  }, [value]);

  function handleChange({ target }) {
    setDraft(target.value);
    reportChange(target.value.trim());
  }

  return (
    <TextInput
      ref={inputRef}
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Icon path={mdiMagnify} />}
      maxLength={MAX_NAME_LENGTH}
      value={draft}
      onChange={handleChange}
      {...inputProps}
    />
  );
}
