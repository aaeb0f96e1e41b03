import {
  DEFAULT_SPORT,
  DEFAULT_THEME,
  LIMITS,
  SPORTS,
  THEMES,
  UNIT_SYSTEMS,
} from '../constants.js';
import { normalizeNames } from '../names.js';
import { combineReadNoteKeys } from '../noteReads.js';
import { applyFieldDefaults } from './fields.js';

/**
 * The fields of a user document that its owner writes. A change replaces the value, unless the field
 * has `combine(value, change)`.
 */
export const SETTING_FIELDS = {
  displayName: { length: LIMITS.displayName, isSingleLine: true },
  theme: { options: THEMES, default: DEFAULT_THEME },
  timeZone: { default: null },
  utcOffsetMin: {},
  // { [focus]: sessions a week }, with null for a cleared target.
  focusTargets: { default: {} },
  sports: { itemOptions: SPORTS, default: [DEFAULT_SPORT] },
  units: { options: UNIT_SYSTEMS, default: 'metric' },
  // What the athlete's club awarded, as opposed to the training belt.
  grade: { length: LIMITS.grade, isSingleLine: true, default: '' },
  readNoteKeys: { default: [], combine: combineReadNoteKeys },
  // The id of the profile's `removal` whose notice the athlete has closed.
  dismissedRemovalId: { default: null },
};

export function applySettingDefaults(user) {
  return normalizeNames('users', applyFieldDefaults(SETTING_FIELDS, user));
}
