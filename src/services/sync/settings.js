// Settings never conflict: the last upload wins. Each key of a map is a setting of its own.
import isDeepEqual from 'fast-deep-equal';
import { SETTING_FIELDS } from '../../../functions/domain/records/settings';

function isMap(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function applyChange(field, value, change) {
  const { combine, default: defaultValue } = SETTING_FIELDS[field] ?? {};
  if (combine) return combine(value ?? defaultValue, change);
  return isMap(change) ? { ...value, ...change } : change;
}

export function applySettingRevisions(settings, revisions) {
  const result = { ...settings };
  for (const [field, change] of revisions.flatMap(({ changes }) => Object.entries(changes))) {
    result[field] = applyChange(field, result[field], change);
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
