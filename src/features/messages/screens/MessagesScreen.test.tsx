import { HOUR_MS, SECOND_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { CO_DRIVER_ID } from '../../../../dev/inMemoryBackend/accounts';
import { buildHistory, buildMessage } from '../../../../test/builders/messages';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';

async function openThread(tables = {}) {
  const app = await renderApp({ tables });
  await pressControl(/^Messages/);
  return app;
}

async function sendMessage(body: string) {
  await fillField('Message', body);
  await pressControl('Send');
}

function getDraft() {
  return screen.getByLabelText('Message').props.value;
}

describe('reading', () => {
  it('says when there are no messages', async () => {
    await openThread();

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  it('labels each day once', async () => {
    await openThread({
      messages: [
        '2026-01-05T10:00:00.000Z',
        '2027-01-07T22:59:00.000Z',
        '2027-01-07T23:00:00.000Z',
        '2027-01-07T23:00:00.000Z',
      ].map(sentAt => buildMessage({ sentAt, readAt: sentAt })),
    });

    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children),
    ).toEqual(['Dispatch', 'Mon 5 Jan 2026', 'Yesterday', 'Today']);
  });

  it('counts unread messages on Home', async () => {
    await renderApp({
      tables: {
        messages: [...buildHistory(3), buildMessage(), buildMessage()],
      },
    });

    expect(
      screen.getByRole('button', { name: 'Messages, 2' }),
    ).toBeOnTheScreen();
  });

  it('sends a receipt for a shown message', async () => {
    const { backend } = await openThread({ messages: [buildMessage()] });

    await advanceTime(SECOND_MS);
    await advanceTime(0);

    expect(backend.tables.messages[0].readAt).not.toBeNull();
  });

  it('keeps the unread divider after the receipt', async () => {
    await openThread({ messages: [buildMessage(), buildMessage()] });

    await advanceTime(SECOND_MS);
    await advanceTime(0);

    expect(screen.getByText('2 unread')).toBeOnTheScreen();
  });

  it('sends no receipt while another app is in front', async () => {
    const { backend, device, pushChange } = await openThread();
    await runAndSettle(() => device.lifecycle.setInForeground(false));

    backend.tables.messages = [buildMessage()];
    await pushChange('messages');
    await advanceTime(SECOND_MS);
    await advanceTime(0);

    expect(backend.tables.messages[0].readAt).toBeNull();
  });

  it('names the co-driver on their message', async () => {
    await openThread({
      messages: [buildMessage({ fromRole: 'driver', driverId: CO_DRIVER_ID })],
    });

    expect(screen.getByText('Anna Kowalska')).toBeOnTheScreen();
  });

  it('says that the dates are incomplete while offline', async () => {
    const { setConnected } = await renderApp({
      tables: { messages: buildHistory(60) },
    });
    await setConnected(false);
    await pressControl('Messages');

    await pressControl('Jump to date');

    expect(
      screen.getByText('Earlier days cannot be loaded right now.'),
    ).toBeOnTheScreen();
  });
});

describe('writing', () => {
  it('clears the draft after sending', async () => {
    await openThread();

    await sendMessage('Leaving now');

    expect(getDraft()).toBe('');
  });

  it('cannot send blank text', async () => {
    await openThread();

    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('says by how much a text is too long', async () => {
    await openThread();

    await fillField('Message', 'x'.repeat(2_012));

    expect(
      screen.getByText(
        'A message can have 2,000 characters. Remove 12 to send it.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the draft across a restart', async () => {
    const { restartApp } = await openThread();
    await fillField('Message', 'Ramp 12 is');

    await restartApp();
    await pressControl('Messages');

    expect(getDraft()).toBe('Ramp 12 is');
  });

  it('keeps the draft when the message cannot be stored', async () => {
    const { device } = await openThread();
    device.storage.isFull = true;

    await sendMessage('Leaving now');

    expect(getDraft()).toBe('Leaving now');
  });

  it('adds a quick reply to the typed text', async () => {
    await openThread();
    await fillField('Message', 'Accident on the A6.');

    await pressControl('Running late');

    expect(getDraft()).toBe('Accident on the A6.\nRunning late');
  });

  it("replaces the quick replies with the company's", async () => {
    await openThread({ messageTemplates: ['Naloženo'] });

    expect(screen.getByRole('button', { name: 'Naloženo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Loaded' })).toBeNull();
  });

  it('offers no input without a vehicle', async () => {
    await openThread({ vehicle: null });

    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('delivery', () => {
  it('sends a queued message without a tap after 8 hours offline and a restart', async () => {
    const { backend, restartApp, setConnected } = await openThread();
    await setConnected(false);
    await sendMessage('Leaving now');
    jest.setSystemTime(Date.now() + 8 * HOUR_MS);
    await restartApp();

    await setConnected(true);

    expect(backend.tables.messages).toMatchObject([
      { body: 'Leaving now', sentAt: '2027-01-08T09:42:00.000Z' },
    ]);
  });

  it.each(['failed', 'rejected'])(
    'sends a %s message again at a tap',
    async status => {
      const { getStores, setConnected } = await openThread();
      const { outbox } = getStores().sync;
      await setConnected(false);
      await sendMessage('Leaving now');
      await runAndSettle(() =>
        outbox.updateItem(outbox.getItems()[0].id, { status }),
      );
      await setConnected(true);

      await pressControl('Leaving now, 10:42 · Not sent. Tap to retry');

      expect(screen.getByText('10:42 · Sent')).toBeOnTheScreen();
    },
  );

  it("puts a reply after its question when the device's clock is slow", async () => {
    const { backend } = await openThread({
      messages: [
        buildMessage({ body: 'Question', sentAt: '2027-01-08T09:43:00.000Z' }),
      ],
    });

    await sendMessage('Reply');

    expect(backend.tables.messages.map(message => message.body)).toEqual([
      'Question',
      'Reply',
    ]);
  });
});
