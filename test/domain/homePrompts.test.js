import {
  findOverdueInjury,
  findUnloggedCompetition,
  getEffortPromptKey,
  getInjuryPromptKey,
} from '../../src/domain/homePrompts';
import { NO_RESULT } from '../functions/support/documents.mjs';
import {
  createCompetition,
  createGymSession,
  createInjury,
  createSession,
} from './support/records';

const TODAY = '2026-03-15';

describe('the offer to log the effort of a competition', () => {
  const competition = createCompetition('2026-03-01');

  function findOffer(log, answeredKeys = []) {
    return findUnloggedCompetition(
      { competitions: [competition], sessions: [], ...log },
      TODAY,
      answeredKeys,
    );
  }

  test('is made for a result of 14 days ago', () => {
    expect(findOffer({})).toBe(competition);
  });

  test('is made despite gym work on that date', () => {
    expect(findOffer({ sessions: [createGymSession('2026-03-01', ['mobility'])] })).toBe(
      competition,
    );
  });

  test.each([
    ['a result of 15 days ago', { competitions: [createCompetition('2026-02-28')] }],
    ['no result', { competitions: [createCompetition(TODAY, NO_RESULT)] }],
    ['a training session on that date', { sessions: [createSession('2026-03-01')] }],
  ])('is not made with %s', (_, log) => {
    expect(findOffer(log)).toBeUndefined();
  });

  test('is not repeated once dismissed', () => {
    expect(findOffer({}, [getEffortPromptKey(competition)])).toBeUndefined();
  });
});

describe('the question whether an injury has healed', () => {
  const injury = createInjury('2026-03-01', { id: 'knee', expectedReturn: '2026-03-14' });
  const answeredKeys = [getInjuryPromptKey(injury)];

  test('is asked from the day after the expected return', () => {
    expect(findOverdueInjury([injury], TODAY, [])).toBe(injury);
  });

  test.each([{ expectedReturn: TODAY }, { expectedReturn: null }, { status: 'healed' }])(
    'is not asked with %j',
    (fields) => {
      expect(findOverdueInjury([{ ...injury, ...fields }], TODAY, [])).toBeUndefined();
    },
  );

  test('is not repeated once answered', () => {
    expect(findOverdueInjury([injury], '2026-04-01', answeredKeys)).toBeUndefined();
  });

  test('is asked again after a new expected return', () => {
    const delayedInjury = { ...injury, expectedReturn: '2026-03-31' };
    expect(findOverdueInjury([delayedInjury], '2026-04-01', answeredKeys)).toBe(delayedInjury);
  });
});
