// Each operation takes { phone, history, notedSession, openForms, createSerial } and a generated
// step: { collection, choice, variant, writeCount }.
import { computeLoad } from '../../../functions/domain/load';
import { applyChoices, listQuestions, toConflict } from '../../../src/domain/conflictChoices';
import {
  buildCheckIn,
  buildCoachNote,
  buildCompetition,
  buildInjury,
  buildSession,
  getPastDate,
} from '../support/records';
import { readTrackedValues, TRACKED_FIELDS } from './trackedFields';

export const COLLECTIONS = Object.keys(TRACKED_FIELDS).filter((name) => name !== 'users');
export const SETTING_FIELDS = Object.keys(TRACKED_FIELDS.users);

// Few records are candidates for an edit, so that the two phones often change the same one.
const CANDIDATE_COUNT = 2;
const OVERLONG_TEXT = 'x'.repeat(2001);

export const pickElement = (elements, choice) => elements[choice % elements.length];

function pickRecord(phone, { collection, choice }) {
  return pickElement(phone.state[collection]?.slice(0, CANDIDATE_COUNT) ?? [], choice);
}

/** Resolves to whether the store confirmed `command`. Only a full disk may refuse it. */
export async function isConfirmed(command) {
  try {
    await command;
    return true;
  } catch (error) {
    expect(error.cause?.message ?? error).toBe('database or disk is full');
    return false;
  }
}

function trackChange({ phone, history }, collection, { viewedRecord, record }) {
  const [viewedValues, values] = [viewedRecord, record].map((version) =>
    readTrackedValues(collection, version),
  );
  // A change to a record that shows again after its delete failed takes the place of that delete.
  if (viewedRecord?.syncState === 'failed') {
    history.withdrawChanges(
      phone,
      { collection, id: viewedRecord.id },
      { localValues: null, keptValues: viewedValues },
    );
  }
  history.addChange(
    phone,
    { collection, id: (record ?? viewedRecord).id },
    { viewedValues, values },
  );
}

/** Returns the version of `record` that the phone's open form shows, if any, and closes the form. */
export function closeForm({ phone, openForms }, record) {
  const formRecord = openForms.get(phone);
  if (formRecord?.id !== record.id) return record;
  openForms.delete(phone);
  return formRecord;
}

/** The next change of this record starts from this version, whatever has arrived by then. */
export function openForm({ phone, openForms }, step) {
  openForms.set(phone, pickRecord(phone, step));
}

export async function saveRecord(context, collection, { viewedRecord, fields }) {
  const record = { ...viewedRecord, ...fields };
  if (collection === 'sessions') record.load = computeLoad(record);
  if (await isConfirmed(context.phone.store.saveRecord(collection, record, viewedRecord))) {
    trackChange(context, collection, { viewedRecord, record });
  }
}

async function saveSetting(context, { choice }) {
  // No screen offers a setting until the user is known.
  if (!context.phone.state.user) return;
  const id = pickElement(SETTING_FIELDS, choice);
  const settings = TRACKED_FIELDS.users[id](context.createSerial());
  const viewedRecord = { id, [id]: context.phone.state.user[id] };
  if (await isConfirmed(context.phone.store.saveSettings(settings))) {
    trackChange(context, 'users', { viewedRecord, record: { id, ...settings } });
  }
}

export function createRecord(context, step) {
  const { phone, notedSession, createSerial } = context;
  const { collection, choice } = step;
  if (collection === 'users') return saveSetting(context, step);

  const builders = {
    sessions: buildSession,
    injuries: buildInjury,
    competitions: buildCompetition,
    coachNotes: (uid) => buildCoachNote(uid, notedSession),
    checkIns: (uid) => buildCheckIn(uid, { date: getPastDate(1 + (choice % CANDIDATE_COUNT)) }),
  };
  const serial = createSerial();
  const trackedFields = Object.values(TRACKED_FIELDS[collection]).map((buildFields) =>
    buildFields(serial),
  );
  const fields = Object.assign(builders[collection](phone.uid), ...trackedFields);
  closeForm(context, fields);
  const viewedRecord = phone.state[collection].find(({ id }) => id === fields.id) ?? null;
  return saveRecord(context, collection, { viewedRecord, fields });
}

export function editRecord(context, step) {
  const record = pickRecord(context.phone, step);
  if (!record) return createRecord(context, step);
  const buildFields = pickElement(Object.values(TRACKED_FIELDS[step.collection]), step.variant);
  const fields = buildFields(context.createSerial());
  return saveRecord(context, step.collection, { viewedRecord: closeForm(context, record), fields });
}

export function saveInvalidRecord(context, step) {
  const record = pickRecord(context.phone, step);
  if (!record?.notes) return createRecord(context, step);
  const fields = { notes: OVERLONG_TEXT + context.createSerial() };
  return saveRecord(context, step.collection, { viewedRecord: closeForm(context, record), fields });
}

export async function deleteRecord(context, step) {
  const { collection } = step;
  const record = pickRecord(context.phone, step);
  if (!record || record.id === context.notedSession.id) {
    await editRecord(context, step);
    return;
  }
  const viewedRecord = closeForm(context, record);
  if (await isConfirmed(context.phone.store.deleteRecord(collection, record.id, viewedRecord))) {
    trackChange(context, collection, { viewedRecord, record: null });
  }
}

export function changeRecord(context, step) {
  return pickElement(
    [createRecord, editRecord, editRecord, editRecord, deleteRecord],
    step.variant,
  )(context, step);
}

function trackWithdrawal(context, item, keptRecord) {
  const { collection, operation, record } = item;
  closeForm(context, item);
  context.history.withdrawChanges(context.phone, item, {
    localValues: readTrackedValues(collection, operation === 'save' ? record : null),
    keptValues: readTrackedValues(collection, keptRecord),
  });
}

async function discardItem(context, item) {
  if (await isConfirmed(context.phone.store.discardItem(item.key))) {
    trackWithdrawal(context, item, item.failure.remote ?? item.base);
  }
}

function chooseVersion(conflict, { variant }) {
  const pickSide = (index) => pickElement(['local', 'remote'], variant >> index);
  if (!conflict.local || !conflict.remote) return conflict[pickSide(0)];
  const choices = listQuestions(conflict).map(({ name }, index) => [name, pickSide(index)]);
  // An overlong note is an error of one side, which applyChoices lets through.
  return applyChoices(conflict, Object.fromEntries(choices)).value;
}

async function resolveConflict(context, item, step) {
  const { store } = context.phone;
  const conflict = toConflict(item);
  const { remote } = conflict;
  const version = chooseVersion(conflict, step);
  if (!(await isConfirmed(store.resolveConflict(item.key, { remote, version })))) return;

  // A record that the other phone deleted is restored under a new id.
  const id = store.getState().outboxItems.find(({ key }) => key === item.key)?.id ?? item.id;
  trackWithdrawal(context, item, id === item.id ? version : null);
  if (version || remote) {
    trackChange(context, item.collection, {
      viewedRecord: remote,
      record: version && { ...version, id },
    });
  }
}

export async function resolveFailedItem(context, step) {
  const { store, state } = context.phone;
  const item = pickElement(
    state.outboxItems.filter(({ failure }) => failure),
    step.choice,
  );
  if (!item) return;
  if (item.failure.reason === 'conflict') await resolveConflict(context, item, step);
  else if (step.variant % 2 === 0) await discardItem(context, item);
  else await isConfirmed(store.retryItem(item.key));
}
