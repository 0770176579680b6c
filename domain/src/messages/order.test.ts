import { buildMessage } from '../../../test/builders/messages';
import { groupMessageDays, mergeMessages } from './order';

it('orders messages with equal times by seq', () => {
  const [first, second] = [buildMessage({ seq: 9 }), buildMessage({ seq: 10 })];

  expect(mergeMessages([second], [first])).toEqual([first, second]);
});

it('cuts a 25-hour day at local midnight', () => {
  const messages = [
    '2026-10-24T22:00:00.000Z',
    '2026-10-25T22:59:59.999Z',
    '2026-10-25T23:00:00.000Z',
  ].map(sentAt => buildMessage({ sentAt }));

  expect(groupMessageDays(messages, 'Europe/Prague')).toMatchObject([
    { day: '2026-10-25', messageCount: 2 },
    { day: '2026-10-26', messageCount: 1 },
  ]);
});
