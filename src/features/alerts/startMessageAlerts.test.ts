import { screen } from '@testing-library/react-native';
import { DRIVER_ID } from '../../../dev/inMemoryBackend/accounts';
import { buildMessage } from '../../../test/builders/messages';
import {
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';

async function receiveMessage({ backend, pushChange }) {
  const message = buildMessage({ body: 'Use gate 3' });
  backend.tables.messages.push(message);
  await pushChange('messages');
  return message;
}

it('reads a new message aloud', async () => {
  const app = await renderApp();

  await receiveMessage(app);

  expect(app.device.speaker.phrases).toEqual([
    'Message from dispatch. Use gate 3',
  ]);
});

it('does not announce history at sign-in', async () => {
  const { device } = await renderApp({
    tables: { messages: [buildMessage()] },
  });

  expect(device.speaker.phrases).toEqual([]);
});

it('does not repeat an unread message after a restart', async () => {
  const app = await renderApp();
  await receiveMessage(app);
  app.backend.tables.messages.push(buildMessage({ fromRole: 'driver' }));

  await app.restartApp();

  expect(app.device.speaker.phrases).toHaveLength(1);
});

it('summarises the messages that arrived while offline', async () => {
  const { backend, device, setConnected } = await renderApp();
  await setConnected(false);
  backend.tables.messages = [buildMessage(), buildMessage(), buildMessage()];

  await setConnected(true);

  expect(device.speaker.phrases).toEqual(['3 new messages']);
});

it('only notifies while voice alerts are off', async () => {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl('Voice alerts', 'switch');

  await receiveMessage(app);

  expect(app.device.speaker.phrases).toEqual([]);
  expect(app.device.notifications.shown.get('messages')?.body).toBe(
    'Use gate 3',
  );
});

it('notifies without a speech engine', async () => {
  const app = await renderApp();
  app.device.speaker.status = 'noEngine';

  await receiveMessage(app);

  expect(app.device.notifications.shown.has('messages')).toBe(true);
});

it('shows no notification over the open thread', async () => {
  const app = await renderApp();
  await pressControl('Messages');

  await receiveMessage(app);

  expect(app.device.notifications.shown.size).toBe(0);
});

it('removes the notification once the message is read', async () => {
  const app = await renderApp();
  const { id } = await receiveMessage(app);

  await runAndSettle(() => app.getStores().messages.markRead([id]));

  expect(app.device.notifications.shown.size).toBe(0);
});

it('removes the notification at sign-out', async () => {
  const app = await renderApp();
  await receiveMessage(app);

  await runAndSettle(() => app.getStores().auth.signOut(DRIVER_ID));

  expect(app.device.notifications.shown.size).toBe(0);
});

it('opens the thread from the notification', async () => {
  const app = await renderApp();
  await receiveMessage(app);

  await runAndSettle(() =>
    app.device.notifications.pressNotification('messages'),
  );

  expect(screen.getByText('Use gate 3')).toBeOnTheScreen();
});

it('opens the thread from a tap that is reported during a cold start', async () => {
  const app = await renderApp();
  await receiveMessage(app);

  const restart = app.restartApp();
  app.device.notifications.pressNotification('messages');
  await restart;

  expect(screen.getByText('Use gate 3')).toBeOnTheScreen();
});
