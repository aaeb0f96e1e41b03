// What Home asks about competitions and injuries. Records are newest first. `answeredKeys` holds the
// keys of the prompts that the athlete has answered or dismissed.
import { hasResult } from '../../functions/domain/competitions.js';
import { shiftDate } from '../../functions/domain/dates.js';
import { isInjuryActive } from '../../functions/domain/injuries.js';

const EFFORT_OFFER_DAYS = 14;

export function getEffortPromptKey({ date }) {
  return `effort_${date}`;
}

/** A new expected return gives a new key, so the injury is asked about again. */
export function getInjuryPromptKey({ id, expectedReturn }) {
  return `injury_${id}_${expectedReturn}`;
}

/** Returns the latest recent result whose date has no training session, or undefined. */
export function findUnloggedCompetition({ competitions, sessions }, today, answeredKeys) {
  const firstDate = shiftDate(today, -EFFORT_OFFER_DAYS);
  const hasTraining = (date) =>
    sessions.some(({ kind, localDate }) => kind === 'training' && localDate === date);
  return competitions
    .filter(({ date }) => date >= firstDate && date <= today)
    .filter((competition) => !answeredKeys.includes(getEffortPromptKey(competition)))
    .find((competition) => hasResult(competition) && !hasTraining(competition.date));
}

/** Returns the latest active injury whose expected return is before `today`, or undefined. */
export function findOverdueInjury(injuries, today, answeredKeys) {
  return injuries
    .filter(isInjuryActive)
    .filter(({ expectedReturn }) => expectedReturn !== null && expectedReturn < today)
    .find((injury) => !answeredKeys.includes(getInjuryPromptKey(injury)));
}
