import { buildHistory, buildMessage } from '../../../test/builders/messages';
import { findNewMessages } from './newMessages';

const [first, second, third] = buildHistory(3, { readAt: null });

it('finds a message that the previous fetch lacked', () => {
  expect(findNewMessages([first], [first, second])).toEqual([second]);
});

it('finds a message whose transaction committed late', () => {
  expect(findNewMessages([first, third], [first, second, third])).toEqual([
    second,
  ]);
});

it('finds a backdated message', () => {
  const backdated = buildMessage({ sentAt: '2020-01-01T00:00:00.000Z' });

  expect(findNewMessages([first], [backdated, first])).toEqual([backdated]);
});

it('ignores older unread messages that move into the response', () => {
  expect(findNewMessages([second, third], [first, second, third])).toEqual([]);
});

it("ignores a co-driver's message", () => {
  expect(findNewMessages([], [buildMessage({ fromRole: 'driver' })])).toEqual(
    [],
  );
});

it('ignores a message that was read on another device', () => {
  expect(findNewMessages([], buildHistory(1))).toEqual([]);
});
