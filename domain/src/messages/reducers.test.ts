import { buildHistory, buildMessage } from '../../../test/builders/messages';
import {
  applyLocalMessage,
  applyReadReceipt,
  buildLocalMessage,
} from './reducers';

const READ_AT = '2027-01-08T10:00:00.000Z';

it('prefers a fetched message to its local copy', () => {
  const fetched = buildMessage({ fromRole: 'driver', readAt: READ_AT });

  expect(applyLocalMessage([fetched], buildLocalMessage(fetched))).toEqual([
    fetched,
  ]);
});

it('places a local message by its time', () => {
  const [earlier, later] = buildHistory(2);
  const local = buildLocalMessage(earlier);

  expect(applyLocalMessage([later], local)).toEqual([local, later]);
});

it('keeps the latest 50 local messages', () => {
  const localMessages = buildHistory(60).map(buildLocalMessage);

  expect(localMessages.reduce(applyLocalMessage, [])).toEqual(
    localMessages.slice(10),
  );
});

it('marks only the listed messages as read', () => {
  const messages = [buildMessage(), buildMessage()];

  expect(applyReadReceipt(messages, [messages[0].id], READ_AT)).toMatchObject([
    { readAt: READ_AT },
    { readAt: null },
  ]);
});
