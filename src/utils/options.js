/** Converts { [value]: label } to the [{ value, label }] list that pickers take. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/** Removes `value` from `selectedValues`, or appends it if it is absent. */
export function toggleValue(selectedValues, value) {
  return selectedValues.includes(value)
    ? selectedValues.filter((selectedValue) => selectedValue !== value)
    : [...selectedValues, value];
}
