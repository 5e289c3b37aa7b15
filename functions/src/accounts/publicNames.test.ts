import { findNameError } from './publicNames';

jest.mock('../platform/users', () => ({}));

test.each([
  ['Corklight Moderator', 'reserved'],
  ['Former member', 'reserved'],
  ['former_member', 'reserved'],
  ['C0rk1ight team', 'reserved'],
  ['M\u043ed\u0435rator', 'reserved'],
  ['Admin', 'reserved'],
  ['Admin Team', 'reserved'],
  ['Official_Support', 'reserved'],
  ['Moder@tor', 'reserved'],
  ['\u200b\u200b\u200b', 'hidden characters'],
  ['\u3164\u3164', 'hidden characters'],
  ['Sam\u200bSmith', 'hidden characters'],
  ['Sam\nSmith', 'one line'],
  ['Sam\u2028Smith', 'one line'],
  ['\u202erotaredoM', 'hidden characters'],
  ['Shit Head', 'community rules'],
])('rejects %j', (name, expectedMessage) => {
  expect(findNameError(name)).toContain(expectedMessage);
});

test.each([
  'Zoë',
  'Dick Van Dyke',
  'Stafford Cummings',
  'Badminton Bo',
  '李明',
  'Yamashita',
  '🍷🍷',
])('accepts %j', name => {
  expect(findNameError(name)).toBeNull();
});
