import { WELLNESS_ITEMS } from '../../functions/domain/constants';
import { formatInjurySite } from '../../functions/domain/formatting';
import { WELLNESS_LABELS } from '../../functions/domain/labels';
import { findRecordType } from '../../functions/domain/records/recordTypes';
import { formatDate } from './dateText';
import { describeSessionSlot, formatLabelledRpe, getSessionTitle } from './sessionText';

const SETTING_LABELS = {
  displayName: 'Name',
  theme: 'Theme',
  timeZone: 'Time zone',
  utcOffsetMin: 'Local time',
  focusTargets: 'Weekly targets',
  sports: 'Sports',
  units: 'Units',
  grade: 'Grade',
  readNoteKeys: 'Coach notes you have read',
  dismissedRemovalId: 'Team notice you closed',
};

const TITLES = {
  sessions: (session) => `${getSessionTitle(session)} · ${formatDate(session.localDate)}`,
  injuries: (injury) => `${formatInjurySite(injury)} · ${formatDate(injury.onsetDate)}`,
  competitions: (competition) => competition.name,
  checkIns: (checkIn) => `Check-in · ${formatDate(checkIn.date)}`,
  coachNotes: (note) => note.body,
  users: (settings) => SETTING_LABELS[Object.keys(settings)[0]],
};

// A collection that is absent here is summarized by its title.
const SUMMARIES = {
  sessions: (session) =>
    `${describeSessionSlot(session)} · ${formatLabelledRpe(session)} · ${formatDate(session.localDate)}`,
  competitions: (competition) => `${competition.name} · ${formatDate(competition.date)}`,
  checkIns: (checkIn) => `${formatDate(checkIn.date)} · ${formatScores(checkIn)}`,
};

export function getRecordName(collection) {
  return findRecordType(collection)?.name ?? 'settings change';
}

export function formatScores(checkIn) {
  return WELLNESS_ITEMS.map((item) => `${WELLNESS_LABELS[item]} ${checkIn[item]}`).join(', ');
}

export function getRecordTitle(collection, record) {
  return TITLES[collection](record);
}

export function summarizeRecord(collection, record) {
  return (SUMMARIES[collection] ?? TITLES[collection])(record);
}
