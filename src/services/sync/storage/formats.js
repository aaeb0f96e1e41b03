// A format is { migrations, isValid }. `migrations[0]` turns a value of version 1 into version 2,
// and so on, so adding a migration raises the version of that format alone.

function getVersion(format) {
  return format.migrations.length + 1;
}

export function serializeValue(format, value) {
  return JSON.stringify({ version: getVersion(format), ...value });
}

/** Returns the value in the current version. Throws if `text` is malformed or of a later version. */
export function parseValue(format, text) {
  const { version, ...storedValue } = JSON.parse(text);
  if (!(version >= 1 && version <= getVersion(format))) {
    throw new Error(`Unsupported version ${version}; expected 1 to ${getVersion(format)}`);
  }
  const value = format.migrations
    .slice(version - 1)
    .reduce((previousValue, migrateValue) => migrateValue(previousValue), storedValue);
  if (!format.isValid(value))
    throw new Error(`The value of version ${version} has an invalid shape`);
  return value;
}
