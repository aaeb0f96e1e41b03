import { listMondays, listWeekDates, shiftDate } from '../../functions/domain/dates';
import { composeInsight } from '../../functions/insights/wording/composeInsight';
import {
  createCheckIn,
  createCompetition,
  createGymSession,
  createInjury,
  createSession,
} from './support/records';
import { createWeeklySessions, MONDAY } from './support/weeks';

const STEADY_LOADS = Array(7).fill(1000);
const SATURDAY = '2026-03-07';

function composeWeek(records) {
  return composeInsight({
    weekStart: MONDAY,
    sessions: [createSession(MONDAY)],
    checkIns: [],
    injuries: [],
    competitions: [],
    ...records,
  });
}

function composeBody(loads, records) {
  return composeWeek({ sessions: createWeeklySessions(loads), ...records }).body;
}

function createWeekOfCheckIns(monday, scores) {
  return listWeekDates(monday).map((date) => createCheckIn(date, scores));
}

describe('figures', () => {
  const sessions = [
    createSession(MONDAY, { durationMin: 90, rpe: 8 }),
    createSession('2026-03-08', { durationMin: 60, rpe: 5 }),
  ];

  test('are returned as metrics', () => {
    expect(composeWeek({ sessions }).metrics).toStrictEqual({
      minutes: 150,
      load: 1020,
      sessions: 2,
      avgRpe: 6.5,
    });
  });

  test.each(['2 sessions', '2 h 30 min', 'load of 1,020', 'RPE of 6.5'])(
    'open the text with "%s"',
    (figure) => {
      expect(composeWeek({ sessions }).body.split('\n\n')[0]).toContain(figure);
    },
  );
});

describe('load', () => {
  test('a drop over 30% is a lighter week and a taper', () => {
    const body = composeBody([1000, 695]);
    expect(body).toContain('lighter week');
    expect(body).toContain('taper');
  });

  test('a drop of exactly 30% is neither', () => {
    expect(composeBody([1000, 700])).not.toMatch(/lighter|taper/);
  });

  test('a drop during an injury is a lighter week but not a taper', () => {
    const body = composeBody([1000, 500], { injuries: [createInjury('2026-02-28')] });
    expect(body).toContain('lighter week');
    expect(body).not.toContain('taper');
  });

  test('a doubled week is 2.0 times the usual week', () => {
    expect(composeBody([...STEADY_LOADS, 2000])).toContain('2.0 times your usual 1,000');
  });

  test('a drop that stays above the usual week says so', () => {
    expect(composeBody([...STEADY_LOADS, 2000, 1300])).toContain(
      'a lighter week than the 2,000 before it, and still above your usual 1,000',
    );
  });

  test('a drop that stays above the usual week is no taper', () => {
    expect(composeBody([...STEADY_LOADS, 2000, 1300])).not.toMatch(/taper|fresh/);
  });

  test('a return from a long break has no ratio', () => {
    expect(composeBody([...STEADY_LOADS, 0, 0, 0, 0, 0, 60])).not.toMatch(/times|usual/);
  });

  test('a return names the days without a session, beyond the window too', () => {
    const sessions = [createSession('2025-03-01'), createSession(MONDAY)];
    expect(composeWeek({ sessions }).body).toContain('365 days');
  });
});

describe('a short history', () => {
  test.each([[[2000]], [[500, 2000]], [[500, 500, 2000]], [[500, 0, 0, 500, 2000]]])(
    'weekly loads %j support no baseline or record',
    (loads) => {
      expect(composeBody(loads)).not.toMatch(/usual|the last \d weeks/);
    },
  );

  test('two check-ins support no wellness trend', () => {
    const checkIns = [
      ...createWeekOfCheckIns('2026-02-23'),
      ...createWeekOfCheckIns(MONDAY, { sleep: 1 }).slice(0, 2),
    ];
    expect(composeWeek({ checkIns }).body).not.toContain('sleep');
  });
});

describe('records and streaks', () => {
  test('a record covers only the weeks in the log', () => {
    expect(composeBody([500, 900, 500, 500, 1000])).toMatch(/the last 5 weeks[^.]* 900/);
  });

  test('a record covers no more than the window', () => {
    expect(composeBody([3000, 500, 500, 500, 500, 900, 500, 500, 1000])).toMatch(
      /the last 8 weeks[^.]* 900/,
    );
  });

  test('a streak counts the weeks since the last gap', () => {
    expect(composeBody([500, 0, 500, 500, 500, 500])).toContain('4 weeks in a row');
  });
});

describe('rest and mix', () => {
  test('seven training days are reported as no rest day', () => {
    const sessions = listWeekDates(MONDAY).map((date) => createSession(date));
    expect(composeWeek({ sessions }).body).toContain('no rest day');
  });

  test('training types are listed by minutes', () => {
    const sessions = [
      createSession(MONDAY),
      createSession(MONDAY, { judoType: 'uchikomi', durationMin: 90 }),
    ];
    expect(composeWeek({ sessions }).body).toContain('1 h 30 min of uchi-komi and 1 h of randori');
  });

  test('a competition day without a session is not a rest day', () => {
    const sessions = listWeekDates(MONDAY)
      .slice(0, 5)
      .map((date) => createSession(date, { judoType: 'other' }));
    expect(composeWeek({ sessions, competitions: [createCompetition(SATURDAY)] }).body).toContain(
      'You trained on 5 days, competed on Saturday, and rested on Sunday.',
    );
  });

  test('the day of a competition with no result counts as neither rest nor competing', () => {
    const sessions = listWeekDates(MONDAY)
      .slice(0, 5)
      .map((date) => createSession(date, { judoType: 'other' }));
    const competitions = [createCompetition(SATURDAY, { placing: null, wins: null, losses: null })];
    expect(composeWeek({ sessions, competitions }).body).not.toMatch(/rest|compet|City Open/);
  });

  test('six training days and a competition leave no rest day', () => {
    const sessions = listWeekDates(MONDAY)
      .filter((date) => date !== SATURDAY)
      .map((date) => createSession(date));
    expect(composeWeek({ sessions, competitions: [createCompetition(SATURDAY)] }).body).toContain(
      'no rest day',
    );
  });

  test('a mixed class is split among its types, in the words of its sport', () => {
    const sessions = [createSession(MONDAY, { sport: 'boxing', extraTypes: ['uchikomi'] })];
    expect(composeWeek({ sessions }).body).toContain(
      '30 min of sparring and 30 min of pads and bag',
    );
  });

  test('only the three largest training types are listed', () => {
    const sessions = [
      createSession(MONDAY, { extraTypes: ['uchikomi', 'newaza'] }),
      createSession(MONDAY, { judoType: 'technique', durationMin: 10 }),
    ];
    expect(composeWeek({ sessions }).body).toContain(
      '20 min of newaza, 20 min of randori and 20 min of uchi-komi.',
    );
  });

  test('gym minutes are split among the focuses', () => {
    const sessions = [createGymSession(MONDAY, ['hypertrophy', 'maxStrength'])];
    expect(composeWeek({ sessions }).body).toContain(
      '30 min of hypertrophy and 30 min of max strength',
    );
  });

  test('a habitual focus that the week lacks becomes the suggestion', () => {
    const sessions = [
      ...listMondays('2026-02-23', 3).map((date) => createGymSession(date, ['mobility'])),
      createGymSession(MONDAY, ['hypertrophy']),
    ];
    expect(composeWeek({ sessions }).body.split('\n\n')[2]).toContain('mobility');
  });
});

describe('wellness', () => {
  const checkIns = [
    ...createWeekOfCheckIns('2026-02-23'),
    ...createWeekOfCheckIns(MONDAY, { soreness: 4, mood: 5 }),
  ];

  test('a decline is reported as rated, ahead of a larger improvement', () => {
    expect(composeWeek({ checkIns }).body).toMatch(/soreness.*4\.0 out of 5.*3\.0/);
  });

  test('a decline replaces the suggestion to build after a taper', () => {
    const suggestion = composeBody([1000, 1000, 1000, 300], { checkIns }).split('\n\n')[2];
    expect(suggestion).toMatch(/easy day|light technique/);
  });
});

describe('competitions and injuries', () => {
  test.each([
    [{ placing: '2' }, 'You took silver at City Open, winning 3 of 4 bouts.'],
    [{ placing: 5 }, 'You placed 5th at City Open, winning 3 of 4 bouts.'],
    [{ placing: '1', wins: null, losses: null }, 'You took gold at City Open.'],
    [{ placing: '1', losses: null }, 'You took gold at City Open, winning 3 bouts.'],
    [{ placing: 'dnp', wins: 0 }, 'You competed at City Open.'],
  ])('the result %j reads "%s"', (fields, expected) => {
    expect(composeWeek({ competitions: [createCompetition(SATURDAY, fields)] }).body).toContain(
      expected,
    );
  });

  test('a standing injury is mentioned only in the week of its onset', () => {
    const mondays = listMondays(MONDAY, 6);
    const records = {
      sessions: createWeeklySessions(STEADY_LOADS),
      injuries: [createInjury(shiftDate(mondays[0], 1))],
    };
    const mentionsInjury = (weekStart) =>
      composeWeek({ ...records, weekStart }).body.includes('injury');
    expect(mondays.filter(mentionsInjury)).toEqual([mondays[0]]);
  });

  test('an injury that healed in the week is a return', () => {
    const injuries = [
      createInjury('2026-01-10', { side: 'left', status: 'healed', healedDate: '2026-03-08' }),
    ];
    expect(composeWeek({ injuries }).body).toContain('marked your left knee injury healed');
  });

  test('an injury that healed after the week reads as active', () => {
    const healedInjury = createInjury('2026-01-10', { status: 'healed', healedDate: '2026-03-09' });
    expect(composeWeek({ injuries: [healedInjury] })).toEqual(
      composeWeek({ injuries: [createInjury('2026-01-10')] }),
    );
  });

  test('a healed injury without healedDate is ignored', () => {
    expect(composeWeek({ injuries: [createInjury('2026-01-10', { status: 'healed' })] })).toEqual(
      composeWeek(),
    );
  });
});

describe('the headline', () => {
  test('comes from the top finding', () => {
    const sessions = createWeeklySessions([...STEADY_LOADS, 2000]);
    expect(composeWeek({ sessions }).headline).toContain('2.0 times your usual');
  });

  test('names the best result of the week', () => {
    const competitions = [
      createCompetition(SATURDAY, { placing: '3', name: 'Absolute' }),
      createCompetition(SATURDAY, { placing: '1' }),
    ];
    expect(composeWeek({ competitions }).headline).toBe('Gold at City Open');
  });

  test('skips a top finding that is a decline', () => {
    const sessions = createWeeklySessions([1000, 1000, 1000, 800]);
    expect(composeWeek({ sessions }).headline).toBe('4 weeks in a row');
  });
});

test.each([new Date(MONDAY), `${MONDAY}T18:00:00Z`, undefined])(
  'startedAt may be %p',
  (startedAt) => {
    expect(composeWeek({ sessions: [createSession(MONDAY, { startedAt })] })).toEqual(
      composeWeek(),
    );
  },
);

test('identical consecutive weeks share no sentence', () => {
  const mondays = listMondays(MONDAY, 60);
  const sessions = mondays.map((monday) => createSession(monday));
  const sentencesByWeek = mondays.map((weekStart) =>
    composeWeek({ weekStart, sessions }).body.split(/(?<=\.)\s+/),
  );
  const repeatedSentences = sentencesByWeek
    .slice(1)
    .flatMap((sentences, index) =>
      sentences.filter((sentence) => sentencesByWeek[index].includes(sentence)),
    );
  expect(repeatedSentences).toEqual([]);
});
