import { parseTeamCode } from '../../functions/domain/parsing';
import { formatInvitation } from '../../src/utils/teamText';

const CODE = 'WQ9KLW';

test.each(['Riverside', 'JUDOKA', 'team code ABC234', '柔道 🥋'])(
  'the code is taken from the invitation to %s',
  (name) => {
    expect(parseTeamCode(formatInvitation({ name, code: CODE }))).toEqual({ value: CODE });
  },
);

test('the code is taken from an invitation inside a longer message', () => {
  const message = `Hi all!\n${formatInvitation({ name: 'Riverside', code: CODE })}. See you Monday`;
  expect(parseTeamCode(message)).toEqual({ value: CODE });
});
