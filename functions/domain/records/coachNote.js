import { LIMITS } from '../constants.js';
import { parseCoachNote } from '../parsing.js';
import { combineResults } from '../validation.js';

export const COACH_NOTE = {
  collection: 'coachNotes',
  name: 'note',
  writer: 'coach',
  isDeletionFinal: true,
  fields: {
    sessionId: {},
    coachId: {},
    coachName: { isServerSet: true },
    body: { length: LIMITS.coachNote },
    createdAt: { isInstant: true, isServerSet: true },
    // The time of the current `body`. Null in a note that release 1.0.0 stored.
    writtenAt: { isInstant: true, isServerSet: true, default: null },
  },
  mergeGroups: {},
  sortFields: ['createdAt'],
  validateRecord: ({ body }) => combineResults({ body: parseCoachNote(body) }),
};
