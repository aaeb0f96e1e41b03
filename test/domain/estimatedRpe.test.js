import { listMondays, listWeekDates, shiftDate } from '../../functions/domain/dates';
import { applySessionDefaults, SESSION } from '../../functions/domain/records/session';
import { composeInsight } from '../../functions/insights/wording/composeInsight';
import { listQuestions, toConflict } from '../../src/domain/conflictChoices';
import { mergeVersions } from '../../src/domain/recordMerge';
import { formatUnitValue } from '../../src/utils/conflictText';
import { createSession } from './support/records';
import { MONDAY } from './support/weeks';

const ESTIMATE = { isRpeEstimated: true };

describe('an insight', () => {
  const RATING_PATTERN = /You rated the work|Sessions felt/;

  function createWeek(monday, fields) {
    return listWeekDates(monday)
      .slice(0, 3)
      .map((date) => createSession(date, fields));
  }

  function composeHarderWeek({ weekFields, earlierFields }) {
    const earlierSessions = listMondays(shiftDate(MONDAY, -7), 5).flatMap((monday) =>
      createWeek(monday, { durationMin: 80, rpe: 4, ...earlierFields }),
    );
    const weekSessions = createWeek(MONDAY, { durationMin: 40, rpe: 8, ...weekFields });
    const sessions = [...weekSessions, ...earlierSessions];
    return composeInsight({
      weekStart: MONDAY,
      sessions,
      checkIns: [],
      injuries: [],
      competitions: [],
    }).body;
  }

  test('compares ratings', () => {
    expect(composeHarderWeek({})).toMatch(RATING_PATTERN);
  });

  test.each(['weekFields', 'earlierFields'])('does not compare estimates in %s', (option) => {
    expect(composeHarderWeek({ [option]: ESTIMATE })).not.toMatch(RATING_PATTERN);
  });

  test('says that the average is estimated', () => {
    expect(composeHarderWeek({ weekFields: ESTIMATE })).toContain('an estimated average RPE of 8');
  });
});

describe('a conflict', () => {
  test('arises when one phone confirms an estimate and the other changes it', () => {
    const base = applySessionDefaults(createSession(MONDAY, ESTIMATE));
    const local = { ...base, isRpeEstimated: false };
    const { conflictUnits } = mergeVersions(SESSION, { base, local, remote: { ...local, rpe: 9 } });
    expect(conflictUnits.map(({ name }) => name)).toEqual(['rpe']);
  });

  test('names an estimate', () => {
    expect(formatUnitValue('rpe', { rpe: 7, ...ESTIMATE })).toBe('7 · estimated');
  });

  test('that was stored without the later fields asks only about the edited one', () => {
    const base = createSession(MONDAY, { notes: '' });
    const conflict = toConflict({
      collection: 'sessions',
      operation: 'save',
      record: applySessionDefaults({ ...base, notes: 'Local' }),
      failure: { base, remote: { ...base, notes: 'Remote', rpe: 9 } },
    });
    expect(listQuestions(conflict).map(({ name }) => name)).toEqual(['notes']);
  });
});
