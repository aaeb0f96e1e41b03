// Settings never conflict: the last upload wins. Each key of a map is a setting of its own.
import isDeepEqual from 'fast-deep-equal';

function isMap(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function applySettingRevisions(settings, revisions) {
  const result = { ...settings };
  for (const [field, value] of revisions.flatMap(({ changes }) => Object.entries(changes))) {
    result[field] = isMap(value) ? { ...result[field], ...value } : value;
  }
  return result;
}

/** Returns the part of `nextSettings` that differs from `settings`. */
export function pickChangedSettings(settings, nextSettings) {
  const changes = {};
  for (const [field, value] of Object.entries(nextSettings)) {
    const change = isMap(value) ? pickChangedSettings(settings?.[field], value) : value;
    const unchangedValue = isMap(value) ? {} : (settings?.[field] ?? null);
    if (!isDeepEqual(change, unchangedValue)) changes[field] = change;
  }
  return changes;
}
