// Merges two versions of a record that both descend from `base`. A version is a record's content,
// or null if the record does not exist. A unit is { name, fields }: fields that merge as one.
import isDeepEqual from 'fast-deep-equal';
import { findLatestDate } from '../../functions/domain/dates.js';

/** The `clock` of validateRecord under which no date is in the future. */
export const UNLIMITED_CLOCK = { now: Infinity, today: '9999-12-31' };

export function listUnits({ fields, mergeGroups }) {
  const findGroupName = (field) =>
    Object.keys(mergeGroups).find((name) => mergeGroups[name].includes(field));
  const names = Object.keys(fields)
    .filter((field) => !fields[field].derive && !fields[field].isStoreSet)
    .map((field) => findGroupName(field) ?? field);
  return [...new Set(names)].map((name) => ({ name, fields: mergeGroups[name] ?? [name] }));
}

function hasChanged({ fields }, version, nextVersion) {
  return !version || fields.some((field) => !isDeepEqual(version[field], nextVersion[field]));
}

/** Returns every unit if `version` is null. */
export function listChangedUnits(recordType, version, nextVersion) {
  return listUnits(recordType).filter((unit) => hasChanged(unit, version, nextVersion));
}

export function pickUnits(version, units) {
  const fields = units.flatMap((unit) => unit.fields);
  return Object.fromEntries(fields.map((field) => [field, version[field]]));
}

/** Recomputes the fields that follow from others, such as a session's load. */
export function deriveFields({ fields }, version) {
  const derivedEntries = Object.entries(fields)
    .filter(([, { derive }]) => derive)
    .map(([field, { derive }]) => [field, derive(version)]);
  return { ...version, ...Object.fromEntries(derivedEntries) };
}

function findErrors(recordType, version, clock) {
  const { value, errors } = recordType.validateRecord(version, clock);
  if (errors) return errors;
  // A validator clears a field that does not apply, such as the distance of a gym session.
  const inapplicableFields = Object.keys(value).filter(
    (field) => value[field] === null && version[field] !== null,
  );
  return Object.fromEntries(
    inapplicableFields.map((field) => [field, 'These choices don’t go together.']),
  );
}

/**
 * Returns a message for the user if `combined` has an error that neither of its sources has. An
 * error of a source is a value of a later release, which the server has accepted.
 * Without `today`, only the dates that the sources show to have come count as past.
 */
export function findCombinationError(recordType, combined, { local, remote, today }) {
  const pastDate = recordType.findLatestPastDate?.([local, remote]) ?? UNLIMITED_CLOCK.today;
  const clock = { ...UNLIMITED_CLOCK, today: findLatestDate([pastDate, today]) };
  const sourceErrors = {
    ...findErrors(recordType, local, clock),
    ...findErrors(recordType, remote, clock),
  };
  const errors = findErrors(recordType, combined, clock);
  const field = Object.keys(errors).find((name) => !(name in sourceErrors));
  return errors[field] ?? null;
}

export function isJoinable(recordType, unit) {
  return recordType.fields[unit.name]?.isJoinable === true;
}

function mergeEdits(recordType, { base, local, remote }) {
  const isChangedIn = (version, unit) => hasChanged(unit, base ?? recordType.creationBase, version);
  const differingUnits = listChangedUnits(recordType, remote, local);
  const localUnits = differingUnits.filter((unit) => isChangedIn(local, unit));
  const contestedUnits = localUnits.filter((unit) => isChangedIn(remote, unit));
  const merged = deriveFields(recordType, { ...remote, ...pickUnits(local, localUnits) });

  // If either side's values do not fit the rest, every unit that could be the cause is a choice.
  const hasInvalidOutcome = [merged, { ...merged, ...pickUnits(remote, contestedUnits) }].some(
    (outcome) => findCombinationError(recordType, outcome, { local, remote }),
  );
  const conflictUnits = differingUnits.filter(
    (unit) => contestedUnits.includes(unit) || (hasInvalidOutcome && !isJoinable(recordType, unit)),
  );
  return { merged, conflictUnits, hasConflict: conflictUnits.length > 0 };
}

/** Returns `version` with the values that the server set in `remote`. */
function adoptServerFields({ fields }, version, remote) {
  if (!version || !remote) return version;
  const serverFields = Object.keys(fields).filter((field) => fields[field].isServerSet);
  return { ...version, ...pickUnits(remote, [{ fields: serverFields }]) };
}

/**
 * Returns { merged, hasConflict, conflictUnits }. In a conflict, `merged` has the local value of
 * each of `conflictUnits`. These are empty if one side deleted what the other edited.
 */
export function mergeVersions(recordType, versions) {
  const { remote } = versions;
  const base = adoptServerFields(recordType, versions.base, remote);
  const local = adoptServerFields(recordType, versions.local, remote);
  const acceptVersion = (merged) => ({ merged, conflictUnits: [], hasConflict: false });
  if (isDeepEqual(local, base) || isDeepEqual(local, remote)) return acceptVersion(remote);
  if (isDeepEqual(remote, base)) return acceptVersion(local);
  if (!local || !remote) return { merged: local, conflictUnits: [], hasConflict: true };
  return mergeEdits(recordType, { base, local, remote });
}
