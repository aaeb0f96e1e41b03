import * as v from 'valibot';
import { BELTS } from '../domain/belts.js';
import { UTC_OFFSET_RANGE_MIN } from '../domain/dates.js';
import { parseDisplayName, parseTeamCode, parseTeamName } from '../domain/parsing.js';

/** Adapts a form's parser, so that the form and the callable accept the same text. */
function createTextSchema(parseText) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { value, error } = parseText(dataset.value);
      if (!error) return value;
      addIssue({ message: error });
      return NEVER;
    }),
  );
}

// An id becomes part of a document path, so it must not contain a slash.
const documentId = v.pipe(v.string(), v.regex(/^(?!__|\.)[\w.-]{1,128}$/));
const belt = v.picklist(BELTS);
const teamName = createTextSchema(parseTeamName);

export const SCHEMAS = {
  setUpAccount: v.pipe(
    v.strictObject({
      displayName: createTextSchema(parseDisplayName),
      isAthlete: v.boolean(),
      isCoach: v.boolean(),
      startingBelt: v.nullable(belt),
      timeZone: v.nullable(v.pipe(v.string(), v.maxLength(64))),
      utcOffsetMin: v.pipe(
        v.number(),
        v.integer(),
        v.minValue(UTC_OFFSET_RANGE_MIN.min),
        v.maxValue(UTC_OFFSET_RANGE_MIN.max),
      ),
    }),
    v.check(({ isAthlete, isCoach }) => isAthlete || isCoach, 'isAthlete or isCoach must be true.'),
  ),
  addRole: v.strictObject({
    role: v.picklist(['athlete', 'coach']),
    startingBelt: v.nullable(belt),
  }),
  removeCoachRole: v.strictObject({}),
  setStartingBelt: v.strictObject({ startingBelt: belt }),
  updateEmailStatus: v.strictObject({}),
  deleteAccount: v.strictObject({}),
  createTeam: v.strictObject({ name: teamName, requestId: v.optional(documentId) }),
  renameTeam: v.strictObject({ teamId: documentId, name: teamName }),
  regenerateTeamCode: v.strictObject({ teamId: documentId }),
  deleteTeam: v.strictObject({ teamId: documentId }),
  joinTeam: v.strictObject({ code: createTextSchema(parseTeamCode) }),
  leaveTeam: v.strictObject({}),
  removeMember: v.strictObject({ athleteId: documentId }),
};
