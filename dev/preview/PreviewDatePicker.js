import { isValidDate } from "@kolikry/domain";
import { COLORS, RADII, SPACING, TYPOGRAPHY } from "@kolikry/mobile/constants/theme.js";

export default function PreviewDatePicker({ value, maximumDate, onChange }) {
  function handleChange({ target }) {
    // The input also fires while the year is incomplete or out of range.
    if (isValidDate(target.value) && target.validity.valid) onChange(target.value);
  }

  return (
    <input
      type="date"
      defaultValue={value}
      max={maximumDate}
      onChange={handleChange}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  ...TYPOGRAPHY.input,
  padding: SPACING.lg,
  border: `1px solid ${COLORS.border}`,
  borderRadius: RADII.option,
};
