import { LIMITS } from '../constants.js';
import { parseCoachNote } from '../parsing.js';
import { combineResults } from '../validation.js';

export const COACH_NOTE = {
  collection: 'coachNotes',
  name: 'note',
  writer: 'coach',
  isDeletionFinal: false,
  fields: {
    sessionId: {},
    coachId: {},
    coachName: {},
    body: { length: LIMITS.coachNote },
    createdAt: { isInstant: true },
  },
  mergeGroups: {},
  sortFields: ['createdAt'],
  validateRecord: ({ body, createdAt }, { now }) =>
    combineResults({
      body: parseCoachNote(body),
      createdAt: createdAt > now ? { error: 'This time is in the future.' } : { value: createdAt },
    }),
};
