// The fields that the model follows. Each builds its stored fields from a `serial` number, which is
// unique within an episode and at most 600.
import { WELLNESS_ITEMS } from '../../../functions/domain/constants';
import { getPastDate } from '../support/records';

const buildText = (field) => (serial) => ({ [field]: `text ${serial}` });

function buildStart(serial) {
  const localDate = getPastDate(serial);
  return { localDate, startedAt: Date.parse(`${localDate}T18:00:00Z`) };
}

/** The five scores are the base-5 digits of `serial`. */
function buildScores(serial) {
  return Object.fromEntries(
    WELLNESS_ITEMS.map((item, index) => [item, 1 + (Math.floor(serial / 5 ** index) % 5)]),
  );
}

export const TRACKED_FIELDS = {
  sessions: {
    start: buildStart,
    durationMin: (serial) => ({ durationMin: serial }),
    notes: buildText('notes'),
  },
  injuries: {
    onsetDate: (serial) => ({ onsetDate: getPastDate(serial) }),
    expectedReturn: (serial) => ({ expectedReturn: getPastDate(-serial) }),
    notes: buildText('notes'),
  },
  competitions: {
    date: (serial) => ({ date: getPastDate(serial) }),
    name: buildText('name'),
    weightClass: buildText('weightClass'),
    notes: buildText('notes'),
  },
  checkIns: { scores: buildScores },
  coachNotes: { body: buildText('body') },
  users: { displayName: buildText('displayName'), timeZone: buildText('timeZone') },
};

/** Returns the `values` of history.js for `record`. */
export function readTrackedValues(collection, record) {
  if (!record) return null;
  const entries = Object.entries(TRACKED_FIELDS[collection])
    .map(([name, buildFields]) => [name, Object.keys(buildFields(1))])
    .filter(([, fields]) => fields[0] in record)
    .map(([name, fields]) => [name, fields.map((field) => record[field]).join()]);
  return Object.fromEntries(entries);
}
