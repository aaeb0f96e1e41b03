/** Converts { [value]: label } to the [{ value, label }] list that pickers take. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
