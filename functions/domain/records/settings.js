import { DEFAULT_THEME, LIMITS, THEMES } from '../constants.js';
import { applyFieldDefaults } from './fields.js';

/** The fields of a user document that its owner writes. */
export const SETTING_FIELDS = {
  displayName: { length: LIMITS.displayName },
  theme: { options: THEMES, default: DEFAULT_THEME },
  timeZone: { default: null },
  utcOffsetMin: {},
  // { [focus]: sessions a week }, with null for a cleared target.
  focusTargets: { default: {} },
};

export function applySettingDefaults(user) {
  return applyFieldDefaults(SETTING_FIELDS, user);
}
