/** Increment it when a profile's derived fields change. The schedule rebuilds every older profile. */
export const PROFILE_VERSION = 2;

/** A profile of release 1.0.0 has no `version`. The server can be ahead of an installed app. */
export function isProfileCurrent({ version }) {
  return version >= PROFILE_VERSION;
}
