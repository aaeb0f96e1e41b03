import { SPORTS } from '../../functions/domain/constants';
import { parseGrade } from '../../functions/domain/parsing';
import { listGradeSuggestions } from '../../src/utils/gradeSuggestions';

test.each([
  [' Purple,\n2 stripes ', 'Purple, 2 stripes'],
  ['初段', '初段'],
  ['\u200b ', ''],
])('the grade %j is stored as %j', (text, expected) => {
  expect(parseGrade(text)).toEqual({ value: expected });
});

test('a grade of 31 characters is refused with the limit', () => {
  expect(parseGrade('a'.repeat(31)).error).toContain('30');
});

test.each(SPORTS)('every suggestion for %s is a valid grade', (sport) => {
  const suggestions = listGradeSuggestions(sport);
  expect(suggestions.map((grade) => parseGrade(grade).value)).toEqual(suggestions);
});
