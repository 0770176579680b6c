import { MINUTE_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { FULL_DRIVING_SHIFT } from '../../../../test/builders/shifts';
import { buildTaps } from '../../../../test/builders/workingTime';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

function renderHomeAfter(steps) {
  return renderApp({ tables: { stateEntries: buildTaps(TEST_NOW, steps) } });
}

it.each([
  ['Stop by 14:12 for a 45 min break', [['driving', 60]]],
  [
    'Stop by 13:12 for a 30 min break',
    [
      ['driving', 60],
      ['rest', 15],
      ['driving', 60],
    ],
  ],
  [
    'Stop by 11:12 for daily rest',
    [
      ['driving', 270],
      ['rest', 45],
      ['driving', 240],
    ],
  ],
  ['Stop now for a 45 min break', [['driving', 275]]],
  [
    '45 min break at 11:07',
    [
      ['driving', 60],
      ['rest', 20],
    ],
  ],
  ['Leave from 18:42', [...FULL_DRIVING_SHIFT, ['rest', 60]]],
  ['11 h rest at 11:42', [...FULL_DRIVING_SHIFT, ['rest', 600]]],
])('shows "%s" on Home at 10:42', async (text, steps) => {
  await renderHomeAfter(steps);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('rounds the departure up to a whole minute', async () => {
  await renderHomeAfter([
    ['driving', 270],
    ['rest', 20.5],
  ]);
  expect(screen.getByText('Leave from 11:07')).toBeOnTheScreen();
});

it('permits driving when the break completes', async () => {
  await renderHomeAfter([
    ['driving', 270],
    ['rest', 44],
  ]);
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('You may drive')).toBeOnTheScreen();
});

it('shows no deadline during other work', async () => {
  await renderHomeAfter([['other_work', 60]]);
  expect(screen.queryByText(/^Stop by/)).toBeNull();
});
