import { WELLNESS_ITEMS } from '../../functions/domain/constants';
import { formatInjurySite } from '../../functions/domain/formatting';
import { MEDAL_LABELS, PLACING_LABELS, WELLNESS_LABELS } from '../../functions/domain/labels';
import { formatDate } from './dateText';
import { describeSessionSlot } from './sessionText';

export const RECORD_NAMES = {
  sessions: 'session',
  injuries: 'injury',
  competitions: 'competition',
  checkIns: 'check-in',
  coachNotes: 'note',
  users: 'settings change',
};

const SUMMARIZERS = {
  sessions: (session) =>
    `${describeSessionSlot(session)} · RPE ${session.rpe} · ${formatDate(session.localDate)}`,
  injuries: (injury) => `${formatInjurySite(injury)} · ${formatDate(injury.onsetDate)}`,
  competitions: (competition) => `${competition.name} · ${formatDate(competition.date)}`,
  checkIns: (checkIn) => `${formatDate(checkIn.date)} · ${formatScores(checkIn)}`,
  coachNotes: (note) => note.body,
  users: () => 'Name, theme, time zone or weekly targets',
};

function formatScores(checkIn) {
  return WELLNESS_ITEMS.map((item) => `${WELLNESS_LABELS[item]} ${checkIn[item]}`).join(', ');
}

export function summarizeRecord(collection, record) {
  return SUMMARIZERS[collection](record);
}

export function describeFailedItems(items) {
  const subject =
    items.length === 1 ? `Your ${RECORD_NAMES[items[0].collection]}` : `${items.length} entries`;
  return `${subject} didn’t sync`;
}

/** 'Gold · 4 won, 0 lost' */
export function describeResult({ placing, wins, losses }) {
  return `${MEDAL_LABELS[placing] ?? PLACING_LABELS[placing]} · ${wins} won, ${losses} lost`;
}
