import { expect, test } from 'vitest';
import { getClientAddress } from './getClientAddress';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 198.51.100.2,203.0.113.7', '203.0.113.7'],
  [['198.51.100.1', '203.0.113.7'], '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['198.51.100.1, 2001:DB8:1:2::1', '2001:db8:1:2::'],
  ['203.0.113.7, invalid', 'unknown'],
  [undefined, 'unknown'],
])('X-Forwarded-For %j gives the subject %s', (header, expectedSubject) => {
  expect(getClientAddress(header)).toBe(expectedSubject);
});
