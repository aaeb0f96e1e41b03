/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import { setTimeZone, TIME_ZONES } from '../support/timeZones';
import { formatStart, listQuestionIds, listValues, parseLines } from './support';

function parseDates(dates, answers) {
  return parseLines(['Date;Mins;RPE', ...dates.map((date) => `${date};60;7`)], answers);
}

function parseDurations(header, durations, answers) {
  return parseLines(
    [`Date;${header};RPE`, ...durations.map((cell) => `2025-05-14;${cell};7`)],
    answers,
  );
}

describe('dates', () => {
  test.each([
    '2025-05-14',
    '2025/5/14',
    '14/05/2025',
    '5/14/25',
    '14.5.25',
    '14-May-25',
    'May 14th, 2025',
    'Wednesday 14 May 2025',
    'Wed 14/05/2025',
    'mar., 14 mai 2025',
    '14 de mayo de 2025',
    '14 мая 2025 г.',
    '2025年5月14日',
    '２０２５-０５-１４',
    '20250514',
    '45791',
    '2025-05-14 00:00:00',
    '2025-05-14T00:00:00.000Z',
  ])('reads %s as a date with no clock time', (date) => {
    setTimeZone('America/Los_Angeles');
    expect(parseDates([date]).rows.map(formatStart)).toEqual(['2025-05-14']);
  });

  test.each([
    '2025-05-14T18:30',
    '2025-05-14 6.30pm',
    '5/14/2025 6:30 PM',
    '14 may 2025, 6:30:00 p. m.',
    '14/05/2025 18h30',
    '14.5.2025 klo 18.30.00',
    '14/05/2025 18:30-19:30',
    '45791.7708333',
    '2025-05-14T16:30:00Z',
    '2025-05-14T18:30:00-07:00',
  ])('reads %s as 18:30 in Berlin', (date) => {
    setTimeZone('Europe/Berlin');
    expect(parseDates([date]).rows.map(formatStart)).toEqual(['2025-05-14 18:30']);
  });

  test.each(TIME_ZONES)('keeps clock times on the days when clocks change in %s', (timeZone) => {
    setTimeZone(timeZone);
    const starts = ['03-09', '03-30', '04-06', '09-07', '10-05', '10-26', '11-02'].map(
      (day) => `2025-${day} 09:00`,
    );
    expect(parseDates(starts).rows.map(formatStart)).toEqual(starts);
  });

  test('gives no row until the athlete says whether the day or the month is first', () => {
    expect(parseDates(['3/4/25'])).toMatchObject({
      rows: [],
      refusals: [],
      questions: [{ id: 'dateOrder' }],
    });
  });

  test.each([
    ['dayFirst', '2025-04-03'],
    ['monthFirst', '2025-03-04'],
  ])('applies the answer %s', (dateOrder, localDate) => {
    expect(parseDates(['3/4/25'], { dateOrder })).toMatchObject({
      rows: [{ localDate }],
      answeredQuestions: [{ id: 'dateOrder', value: dateOrder }],
    });
  });

  test('takes the order from a date that has only one meaning', () => {
    expect(parseDates(['3/4/25', '3/14/25']).rows[0].localDate).toBe('2025-03-04');
  });

  test('asks when the file has both orders', () => {
    expect(listQuestionIds(parseDates(['3/4/25', '3/14/25', '15/3/25']))).toEqual(['dateOrder']);
  });

  test('takes no order from a mistyped date', () => {
    expect(listQuestionIds(parseDates(['3/4/25', '33/6/25']))).toEqual(['dateOrder']);
  });

  test('asks about a dotted date with no leading zeros', () => {
    expect(listQuestionIds(parseDates(['3.4.2025']))).toEqual(['dateOrder']);
  });

  test('reads a dotted date with leading zeros as day first', () => {
    expect(listValues(parseDates(['03.04.2025']), 'localDate')).toEqual(['2025-04-03']);
  });

  test('asks when a two-digit year could be first', () => {
    const log = parseDates(['25-03-04', '25-03-06'], { dateOrder: 'yearFirst' });
    expect(listValues(log, 'localDate')).toEqual(['2025-03-04', '2025-03-06']);
  });

  test('applies the answered year to dates that have none', () => {
    const log = parseDates(['04-Mar', '06-Apr'], { year: 2024 });
    expect(listValues(log, 'localDate')).toEqual(['2024-03-04', '2024-04-06']);
  });

  test.each([
    [
      ['28 Dec', '3 Jan'],
      ['2024-12-28', '2025-01-03'],
    ],
    [
      ['3 Jan', '28 Nov'],
      ['2025-01-03', '2024-11-28'],
    ],
  ])('counts back from the year of the latest of %j', (dates, expectedDates) => {
    expect(listValues(parseDates(dates, { year: 2025 }), 'localDate')).toEqual(expectedDates);
  });

  test.each([
    ['could be in either order', ['4 Mar', '3 Nov']],
    ['span a year', ['4 Mar', '3 Aug', '1 Dec', '8 Jan', '5 Mar']],
  ])('refuses dates with no year that %s', (_, dates) => {
    expect(parseDates(dates).refusals[0].cause).toBe('the date is "4 Mar", with no year');
  });

  test.each(['2025;3;4', '2025;March;4'])('joins the year, month and day of %s', (cells) => {
    const log = parseLines(['Year;Month;Day;Mins', `${cells};90`]);
    expect(listValues(log, 'localDate')).toEqual(['2025-03-04']);
  });

  test.each([
    ['', 'it has no date'],
    ['Monday', 'the date is "Monday"'],
    ['3-4 Jan 2025', 'the date is "3-4 Jan 2025"'],
    ['Jan 15-16', 'the date is "Jan 15-16"'],
    ['2025-05-14 25:00', 'the date is "2025-05-14 25:00"'],
    ['2025-02-30', 'the date is "2025-02-30", which is not in the calendar'],
    ['2026-07-01', 'the date is "2026-07-01", which is in the future'],
    ['30/12/1899', 'the date is "30/12/1899", which is before 1980'],
  ])('refuses "%s"', (date, cause) => {
    expect(parseDates([date]).refusals).toEqual([{ rowNumber: 2, cause }]);
  });
});

describe('durations', () => {
  test.each([
    ['Duration', '90'],
    ['Duration', '90.0'],
    ['Duration', '89,5'],
    ['Duration', '1:30'],
    ['Duration', '01:30:00'],
    ['Duration', '89:45.2'],
    ['Duration', '1h30'],
    ['Duration', '1½ h'],
    ['Duration', '1 hour and 30 minutes'],
    ['Duration', '1,5 h'],
    ['Duration', "90'"],
    ['Duration', 'PT1H30M'],
    ['Dauer', '1 Std. 30 Min.'],
    ['Hours', '1,5'],
    ['Duration (s)', '5,400'],
    ['Time (mm:ss)', '90:00'],
    ['Time', '18:00-19:30'],
    ['Time', '6:00 - 7:30 pm'],
    ['Hours;Minutes', '1;30'],
    ['Hours;Minutes', '1.5;90'],
    ['Start;End', '23:00;00:30'],
    ['Start;End', '11:30;1:00'],
    ['Trainingsdauer', 'ca. 90'],
    ['Duration (planned);Duration (actual)', '60;90'],
    ['Hours (sleep);Length', '8;90'],
    ['Time;Duration', '18:30;90'],
    ['Min HR;Time;Moving Time', '70;1:30:00;1:20:00'],
    ['Sleep hours;Training minutes', '8;90'],
  ])('reads %s of %s as 90 minutes', (header, cell) => {
    expect(listValues(parseDurations(header, [cell]), 'durationMin')).toEqual([90]);
  });

  test('reads times that are too long for hours as minutes and seconds', () => {
    expect(listValues(parseDurations('Time', ['26:31', '9:12']), 'durationMin')).toEqual([27, 9]);
  });

  test.each([
    ['Duration', ['1.5', '2'], 'durationUnit', 'hours', [90, 120]],
    ['Duration', ['3600', '5400'], 'durationUnit', 'seconds', [60, 90]],
    ['Duration', ['45:00', '2:00'], 'colonDurationUnit', 'minutes', [45, 2]],
    ['Mins', ['4:30'], 'colonDurationUnit', 'minutes', [5]],
    ['Duration', ['1:30', '2:00', '7:10'], 'colonDurationUnit', 'minutes', [90, 120, 7]],
    ['Duration', ['1,30 h', '45 min'], 'hourFraction', 'minutes', [90, 45]],
    ['Hours', ['1.30', '2'], 'hourFraction', 'minutes', [90, 120]],
  ])('waits for an answer on %s of %j', (header, cells, id, answer, expectedMinutes) => {
    expect(listQuestionIds(parseDurations(header, cells))).toEqual([id]);
    expect(listValues(parseDurations(header, cells, { [id]: answer }), 'durationMin')).toEqual(
      expectedMinutes,
    );
  });

  test('does not take the times of classes for durations', () => {
    expect(listQuestionIds(parseDurations('Time', ['18:30', '19:00']))).toEqual([
      'column:duration',
    ]);
  });

  test.each([
    ['', 'it has no duration'],
    ['DNF', 'the duration is "DNF"'],
    ['-30', 'the duration is "-30"'],
    ['60-90', 'the duration is "60-90"'],
    ['100-120', 'the duration is "100-120"'],
    ['0', 'the duration is under a minute'],
    ['601', 'the duration is 601 minutes, and the limit is 10 h'],
    ['1.5', 'the duration is "1.5", which could be hours or minutes'],
  ])('refuses "%s" among minutes', (cell, cause) => {
    expect(parseDurations('Duration', [cell, '60', '90']).refusals).toEqual([
      { rowNumber: 2, cause },
    ]);
  });
});

describe('start times', () => {
  test.each(['18:00', '6pm', '6:00 PM', '18h', '18.00', '1800', '18 Uhr', '6:00p'])(
    'reads %s',
    (time) => {
      const { rows } = parseDurations('Start time;Mins', [`${time};60`]);
      expect(rows.map(formatStart)).toEqual(['2025-05-14 18:00']);
    },
  );

  test('asks whether a time on the 12-hour clock is AM or PM', () => {
    expect(listQuestionIds(parseDurations('Start;Mins', ['3:30;60']))).toEqual(['dayPeriod']);
  });

  test('applies the answer PM only to times that could be either', () => {
    const cells = ['3:30;5:30', '6:00 AM;7:00 AM', '10:00;11:00', '8:30;10:00'];
    const { rows } = parseDurations('Start;End', cells, { dayPeriod: 'pm' });
    expect(rows.map((row) => [formatStart(row).slice(11), row.durationMin])).toEqual([
      ['15:30', 120],
      ['06:00', 60],
      ['10:00', 60],
      ['20:30', 90],
    ]);
  });

  test('does not ask about AM or PM in a file with the 24-hour clock', () => {
    expect(listQuestionIds(parseDurations('Start;Mins', ['7:00;60', '18:00;60']))).toEqual([]);
  });

  test('gives no clock time for a part of the day', () => {
    const { rows } = parseDurations('Start time;Mins', ['evening;60', '18:00;60']);
    expect(formatStart(rows[0])).toBe('2025-05-14');
  });
});

describe('RPE', () => {
  const parseRpes = (header, cells) =>
    parseLines([`Date;Mins;${header}`, ...cells.map((cell) => `2025-05-14;60;${cell}`)]);

  test.each([
    ['7.0', 7],
    ['7,5', 8],
    ['7/10', 7],
    ['7 (hard)', 7],
    ['', null],
    ['--', null],
  ])('reads "%s" as %s', (cell, expectedRpe) => {
    expect(listValues(parseRpes('RPE', [cell]), 'rpe')).toEqual([expectedRpe]);
  });

  test.each(['0', '11', '7-8', 'hard'])('refuses "%s"', (cell) => {
    expect(parseRpes('Effort', [cell]).refusals[0].cause).toBe(
      `the RPE is "${cell}", not a number from 1 to 10`,
    );
  });

  test.each([
    ['Intensity (1-5)', ['4']],
    ['Intensity', ['Hard', 'Easy']],
    ['sRPE', ['360', '420']],
    ['RPE', ['9', '13', '15', '17', '12', '14']],
  ])('takes no RPE from %s on another scale', (header, cells) => {
    expect(parseRpes(header, cells).rows[0].rpe).toBeNull();
  });
});

describe('distances', () => {
  const parseDistance = (header, cell) =>
    parseLines([`Date;Type;Mins;RPE;${header}`, `2025-05-14;Run;30;6;${cell}`]);

  test.each([
    ['Distance (km)', '5,2', 5.2],
    ['Miles', '2', 3.218688],
    ['Distance', '5k', 5],
    ['Distance', '1,500 m', 1.5],
    ['Distance (m)', '5\u00a0203,4', 5.2034],
    ['Distance', '5000', 5],
  ])('reads %s of %s with no question', (header, cell, distanceKm) => {
    expect(parseDistance(header, cell)).toMatchObject({ rows: [{ distanceKm }], questions: [] });
  });

  test('refuses a distance that nobody covers in the time', () => {
    expect(parseDistance('Km', '800').refusals[0].cause).toBe(
      'the distance is "800", which is too many kilometres for 30 min',
    );
  });
});
