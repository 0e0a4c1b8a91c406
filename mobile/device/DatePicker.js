import DateTimePicker from "@react-native-community/datetimepicker";
import { useEffect, useRef, useState } from "react";
import { toCalendarDate, toLocalNoon } from "./localDate.js";

/**
 * The system's date picker: a dialog that opens on mount on Android, an inline wheel on iOS.
 * Every date is a YYYY-MM-DD string.
 */
export default function DatePicker({ value, maximumDate, language, ...callbacks }) {
  const callbacksRef = useRef(callbacks);
  useEffect(() => {
    callbacksRef.current = callbacks;
  });
  // Android reopens the dialog, and so resets it, whenever the identity of a handler changes.
  const [handlers] = useState(() => ({
    onValueChange: (event, date) => callbacksRef.current.onChange(toCalendarDate(date)),
    onDismiss: () => callbacksRef.current.onDismiss(),
  }));

  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      themeVariant="light"
      locale={language}
      value={toLocalNoon(value)}
      maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
      {...handlers}
    />
  );
}
