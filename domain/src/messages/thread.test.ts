import { buildHistory, buildMessage } from '../../../test/builders/messages';
import {
  addNewerPage,
  addOlderPage,
  applyRecentMessages,
  openLatestThread,
  openThreadAt,
} from './thread';

const history = buildHistory(200);
const recent = history.slice(150);

it('has no older page when the latest page is not full', () => {
  expect(openLatestThread(history.slice(0, 49)).before).toBeNull();
});

it('pages from the latest page, not from an older unread message', () => {
  expect(openLatestThread([history[3], ...recent]).before).toBe(history[150]);
});

it('shows an older unread message once when its page is loaded', () => {
  const thread = openLatestThread([history[120], ...recent]);

  expect(addOlderPage(thread, history.slice(100, 150)).messages).toEqual(
    history.slice(100),
  );
});

it('stops paging backwards after a page that is not full', () => {
  expect(
    addOlderPage(openLatestThread(recent), history.slice(140, 150)).before,
  ).toBeNull();
});

describe('a thread in the past', () => {
  const thread = openThreadAt(history[60], history.slice(60, 110), recent);

  it('continues after its last message', () => {
    expect(thread.after).toBe(history[109]);
  });

  it('ignores a new message', () => {
    expect(applyRecentMessages(thread, [...recent, buildMessage()])).toBe(
      thread,
    );
  });

  it('joins the latest page once a newer page reaches it', () => {
    expect(addNewerPage(thread, history.slice(110, 160), recent)).toMatchObject(
      {
        messages: history.slice(60),
        after: null,
      },
    );
  });
});

describe('applyRecentMessages', () => {
  it('keeps the messages that drop out of the latest page', () => {
    const thread = openLatestThread(history.slice(140, 190));

    expect(applyRecentMessages(thread, recent)).toMatchObject({
      messages: history.slice(140),
      before: history[140],
    });
  });

  it('marks the gap that more than a page of new messages leaves', () => {
    const thread = openLatestThread(history.slice(0, 20));

    expect(applyRecentMessages(thread, recent).before).toBe(history[150]);
  });

  it('removes a message that dispatch deleted', () => {
    const remaining = history.slice(149, 199);

    expect(
      applyRecentMessages(openLatestThread(recent), remaining).messages,
    ).toEqual(remaining);
  });

  it("drops the previous vehicle's messages", () => {
    const thread = openLatestThread(history);
    const otherMessages = buildHistory(50, { vehicleId: 'other' });

    expect(applyRecentMessages(thread, otherMessages).messages).toEqual(
      otherMessages,
    );
  });
});
