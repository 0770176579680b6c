import { MINUTE_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { buildTaps } from '../../../../test/builders/workingTime';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

const MUTE_LABEL = 'Going to sleep: do not announce the end of the break';
const SHORT_SHIFT = [['driving', 120]];
const LONG_SHIFT = [
  ['availability', 360],
  ['driving', 120],
];

function renderRestAfter(steps, restMin = 44) {
  return renderApp({
    tables: {
      stateEntries: buildTaps(TEST_NOW, [...steps, ['rest', restMin]]),
    },
  });
}

it('keeps a muted break silent, also after a restart', async () => {
  const { device, restartApp } = await renderRestAfter(SHORT_SHIFT);

  await pressControl(MUTE_LABEL);
  await restartApp();
  await advanceTime(3 * MINUTE_MS);

  expect(device.speaker.phrases).toEqual([]);
});

it('cancels the scheduled notification of a muted break', async () => {
  const { device } = await renderRestAfter(SHORT_SHIFT);

  await pressControl(MUTE_LABEL);

  expect(device.notifications.scheduled.size).toBe(0);
});

it('stays silent after a long shift with driving time left', async () => {
  const { device } = await renderRestAfter(LONG_SHIFT);

  await advanceTime(3 * MINUTE_MS);

  expect(device.speaker.phrases).toEqual([]);
});

it('announces the break after a long shift on request', async () => {
  const { device } = await renderRestAfter(LONG_SHIFT);

  await pressControl('Announce the end of the break');
  await advanceTime(3 * MINUTE_MS);

  expect(device.speaker.phrases).toEqual([
    'Break finished. You may drive again.',
  ]);
});

it('is absent once the break is complete', async () => {
  await renderRestAfter(SHORT_SHIFT, 46);

  expect(screen.queryByRole('button', { name: MUTE_LABEL })).toBeNull();
});
