function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values, ignoring key order. */
export function isDeepEqual(value, otherValue) {
  if (value === otherValue) return true;
  if (!isObject(value) || !isObject(otherValue)) return false;
  const keys = Object.keys(value);
  return (
    keys.length === Object.keys(otherValue).length &&
    keys.every((key) => isDeepEqual(value[key], otherValue[key]))
  );
}
