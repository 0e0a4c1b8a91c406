import { createContext } from "react";

/** `setFocusedField(view | null)`: tells the enclosing ScrollBody which field to keep visible. */
export const FocusedFieldContext = createContext(() => {});
