import { compareWrites } from './compareWrites';

const FIRST = { marker: 'first', orderingGroup: 'routes', driverId: 'jan' };
const SECOND = { ...FIRST, marker: 'second' };

it('reports a confirmed write without an effect as lost', () => {
  expect(compareWrites([FIRST, SECOND], [FIRST]).lost).toEqual(['second']);
});

it('reports a repeated effect as duplicated', () => {
  expect(compareWrites([FIRST], [FIRST, FIRST]).duplicated).toEqual(['first']);
});

it('reports an effect that no action explains as duplicated', () => {
  expect(compareWrites([FIRST], [FIRST, SECOND]).duplicated).toEqual([
    'second',
  ]);
});

it('allows the effect of an interrupted action', () => {
  expect(compareWrites([FIRST], [FIRST, SECOND], 1).duplicated).toEqual([]);
});

it('reports a write that overtook another of its group', () => {
  expect(compareWrites([FIRST, SECOND], [SECOND, FIRST]).outOfOrder).toEqual([
    'second',
  ]);
});

it('allows a write to overtake one of another group', () => {
  const message = { ...SECOND, orderingGroup: 'messages' };

  expect(compareWrites([FIRST, message], [message, FIRST]).outOfOrder).toEqual(
    [],
  );
});

it('reports an effect with another author as misattributed', () => {
  expect(
    compareWrites([FIRST], [{ ...FIRST, driverId: 'anna' }]).misattributed,
  ).toEqual(['first']);
});

it('allows a write to be dropped when its replacement was applied', () => {
  const replaced = { ...FIRST, replacementPrefix: 'sec' };

  expect(compareWrites([replaced, SECOND], [SECOND]).lost).toEqual([]);
});
