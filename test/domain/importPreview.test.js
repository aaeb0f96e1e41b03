import { previewImport } from '../../src/domain/importPreview';
import { parseTrainingLog } from '../../src/domain/trainingLog/parseTrainingLog';
import { createSession } from './support/records';

const NOW = new Date('2024-04-01T12:00').getTime();
const LOGGED_SESSION = createSession('2024-03-04', { durationMin: 90 });

function previewLines(lines, sessions = []) {
  const text = ['Date,Activity,Minutes,RPE', ...lines].join('\n');
  return previewImport({
    log: parseTrainingLog(text, { today: '2024-04-01' }),
    sessions,
    now: NOW,
  });
}

test('the totals leave out the rows that are already in the log', () => {
  const lines = ['2024-03-08,Judo,30,7', '2024-03-04,Judo,90,7', '2024-03-06,Judo,60,7'];
  expect(previewLines(lines, [LOGGED_SESSION])).toMatchObject({
    status: 'ready',
    minutes: 90,
    firstDate: '2024-03-06',
    lastDate: '2024-03-08',
  });
});

test('the totals include a row that waits for its RPE', () => {
  expect(previewLines(['2024-03-04,Judo,90,'])).toMatchObject({
    status: 'unanswered',
    minutes: 90,
  });
});

test('no RPE is asked for a row that is already in the log', () => {
  const preview = previewLines(['2024-03-04,Judo,90,', '2024-03-06,Judo,60,7'], [LOGGED_SESSION]);
  expect(preview).toMatchObject({ status: 'ready', unratedActivities: [] });
});

test('a file whose dates wait for an answer is not empty', () => {
  expect(previewLines(['3/4/23,Judo,90,7']).status).toBe('unanswered');
});

test('a session that starts later today is refused, in row order', () => {
  const { refusals } = previewLines(['2024-04-01 18:00,Judo,90,7', '2024-03-04 18:00,Judo,DNF,7']);
  expect(refusals.map(({ rowNumber }) => rowNumber)).toEqual([2, 3]);
});
