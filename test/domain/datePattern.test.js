import { format } from 'date-fns/format';
import * as fc from 'fast-check';
import { applyDatePattern } from '../../src/utils/datePattern';

const dateArbitrary = fc.date({
  min: new Date(1900, 0),
  max: new Date(2100, 0),
  noInvalidDate: true,
});

test.each(['EEEE d MMMM yyyy', 'EEE d MMM', 'd MMM – ', 'd–', "'the week of' d MMMM yyyy"])(
  'formats "%s" as date-fns does',
  (pattern) => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(applyDatePattern(date, pattern)).toBe(format(date, pattern));
      }),
      { seed: 1 },
    );
  },
);

test('names an unsupported token', () => {
  expect(() => applyDatePattern(new Date(0), 'd MMM HH')).toThrow('Unsupported token "HH"');
});
