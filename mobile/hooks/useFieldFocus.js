import { useContext, useEffect, useRef, useState } from "react";
import { FocusedFieldContext } from "../context/FocusedFieldContext.js";

/** Tracks a field's focus. While it is focused, the enclosing ScrollBody keeps `fieldRef` visible. */
export function useFieldFocus() {
  const setFocusedField = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    setFocusedField(fieldRef.current);
    return () => setFocusedField(null);
  }, [isFocused, setFocusedField]);

  return { fieldRef, isFocused, setIsFocused };
}
