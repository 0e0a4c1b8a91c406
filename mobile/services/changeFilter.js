/** Returns a setter that calls `onChange(value)` only when `value` differs from the last one. */
export function createChangeFilter(onChange, initialValue) {
  let lastValue = initialValue;
  return function setValue(value) {
    if (value === lastValue) return;
    lastValue = value;
    onChange(value);
  };
}
