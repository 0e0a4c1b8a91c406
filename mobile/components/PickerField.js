import { useContext, useImperativeHandle, useRef } from "react";
import { Keyboard } from "react-native";
import { FocusedFieldContext } from "../context/FocusedFieldContext.js";
import { Field } from "./Field.js";

/** A Field without a text input. A form calls `ref.focus()` to scroll its error into view. */
export function PickerField({ ref, ...fieldProps }) {
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef(null);

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      // A picker has no blur event, so it releases the focus as soon as the scroll has started.
      setFocusedField(fieldRef.current);
      setFocusedField(null);
    },
  }));

  return <Field ref={fieldRef} {...fieldProps} />;
}
