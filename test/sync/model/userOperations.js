// Each operation takes { phone, history, notedSession } and a generated step:
// { collection, choice, dayCount, writeCount, label }.
import {
  buildCheckIn,
  buildCoachNote,
  buildCompetition,
  buildInjury,
  buildSession,
  getPastDate,
} from '../support/records';

export const SETTING_FIELDS = ['displayName', 'timeZone'];

// Few records are candidates for an edit, so that the two phones often change the same one.
const CANDIDATE_COUNT = 3;
const OVERLONG_TEXT = 'x'.repeat(2001);

const pickElement = (elements, choice) => elements[choice % elements.length];
const isValidContent = (content) => !JSON.stringify(content).includes(OVERLONG_TEXT);

function pickRecord(phone, { collection, choice }) {
  return pickElement(phone.state[collection]?.slice(0, CANDIDATE_COUNT) ?? [], choice);
}

function buildContent({ phone, notedSession }, { collection, choice, dayCount, label }, original) {
  const id = original?.id ?? phone.store.createId();
  const date = getPastDate(dayCount);
  const builders = {
    sessions: () =>
      buildSession(phone.uid, { id, localDate: date, durationMin: dayCount, notes: label }),
    injuries: () => buildInjury(phone.uid, { id, onsetDate: date, notes: label }),
    competitions: () => buildCompetition(phone.uid, { id, date, notes: label }),
    coachNotes: () => buildCoachNote(phone.uid, notedSession, { id, body: label }),
    checkIns: () =>
      buildCheckIn(phone.uid, {
        date: original?.date ?? getPastDate(1 + (choice % CANDIDATE_COUNT)),
        sleep: 1 + (choice % 5),
        energy: 1 + (dayCount % 5),
        mood: label === OVERLONG_TEXT ? label : 3,
      }),
  };
  return builders[collection]();
}

/** Resolves to whether the store confirmed `command`. Only a full disk may refuse it. */
async function isConfirmed(command) {
  try {
    await command;
    return true;
  } catch (error) {
    expect(error.cause.message).toBe('database or disk is full');
    return false;
  }
}

async function trackChange({ phone, history }, { collection, id, content }, command) {
  if (!(await isConfirmed(command))) return;
  history.addChange({ phone, collection, id, content, isValid: isValidContent(content) });
}

function saveSetting(context, { collection, choice, label }) {
  const id = pickElement(SETTING_FIELDS, choice);
  const content = { [id]: label };
  return trackChange(
    context,
    { collection, id, content },
    context.phone.store.saveSettings(content),
  );
}

export function saveContent(context, collection, content) {
  const command = context.phone.store.saveRecord(collection, content);
  return trackChange(context, { collection, id: content.id, content }, command);
}

export function createRecord(context, step) {
  if (step.collection === 'users') return saveSetting(context, step);
  return saveContent(context, step.collection, buildContent(context, step));
}

export function editRecord(context, step) {
  const original = pickRecord(context.phone, step);
  if (!original) return createRecord(context, step);
  return saveContent(context, step.collection, buildContent(context, step, original));
}

export function deleteRecord(context, step) {
  const { collection } = step;
  const id = pickRecord(context.phone, step)?.id;
  const isDeletable = id && id !== context.notedSession.id && collection !== 'coachNotes';
  if (!isDeletable) return editRecord(context, step);
  const command = context.phone.store.deleteRecord(collection, id);
  return trackChange(context, { collection, id, content: null }, command);
}

export function changeRecord(context, step) {
  return pickElement([createRecord, editRecord, deleteRecord], step.dayCount)(context, step);
}

export function saveInvalidRecord(context, step) {
  const saveRecord = pickElement([createRecord, editRecord], step.dayCount);
  return saveRecord(context, { ...step, label: OVERLONG_TEXT });
}

export async function discardItem({ phone, history }, item) {
  if (await isConfirmed(phone.store.discardItem(item.key))) history.discardChange(phone, item);
}

function retryItem(context, item) {
  const content = item.operation === 'save' ? item.record : null;
  return trackChange(context, { ...item, content }, context.phone.store.retryItem(item.key));
}

async function saveItemAsNew(context, item) {
  const command = context.phone.store.saveItemAsNew(item.key);
  if (!(await isConfirmed(command))) return;
  const id = await command;
  context.history.discardChange(context.phone, item);
  await trackChange(context, { ...item, id, content: { ...item.record, id } }, command);
}

export async function resolveFailedItem(context, { choice, dayCount }) {
  context.history.observeOutbox(context.phone);
  const failedItems = context.phone.state.outboxItems.filter((item) => item.failure);
  const item = pickElement(failedItems, choice);
  if (!item) return;
  const keepItem = item.failure === 'deleted' ? saveItemAsNew : retryItem;
  await pickElement([keepItem, discardItem], dayCount)(context, item);
}
