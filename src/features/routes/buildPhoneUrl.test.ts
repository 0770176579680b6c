import { buildPhoneUrl } from './buildPhoneUrl';

it.each([
  ['+49 911 555-0142', 'tel:+499115550142'],
  ['+49 (0)911 / 555 0142', 'tel:+499115550142'],
  ['Gate 3: 0911 555 0142, ask for Petra', 'tel:09115550142'],
  ['ask at the gate', null],
])('converts %j to %j', (text, expectedUrl) => {
  expect(buildPhoneUrl(text)).toBe(expectedUrl);
});
