import { runFaultScenario } from './runFaultScenario';

const SEED = 1;
const ACTION_COUNT = 250;

it('applies each confirmed write once, in order and as its author, under every fault', async () => {
  const { violations } = await runFaultScenario(SEED, ACTION_COUNT);

  expect(violations).toEqual({
    lost: [],
    duplicated: [],
    outOfOrder: [],
    misattributed: [],
  });
});
