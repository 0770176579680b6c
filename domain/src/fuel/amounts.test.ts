import { buildFuelRecord } from '../../../test/builders/fuel';
import { calculateFuelCost, sumCostsByCurrency, sumLitres } from './amounts';

describe('calculateFuelCost', () => {
  it.each([
    ['412.5', '1.600', '660.00'],
    ['420.5', '1.689', '710.22'],
    ['0.01', '1.6', '0.02'],
    ['1500', '9999', '14998500.00'],
  ])('prices %s litres at %s as %s', (litres, pricePerLitre, expected) => {
    expect(calculateFuelCost({ litres, pricePerLitre })).toBe(expected);
  });

  it('rounds a half cent up where floating point rounds it down', () => {
    expect(calculateFuelCost({ litres: '1', pricePerLitre: '1.005' })).toBe(
      '1.01',
    );
  });
});

it('sums litres exactly', () => {
  expect(sumLitres([{ litres: '0.1' }, { litres: '0.2' }])).toBe('0.300');
});

describe('sumCostsByCurrency', () => {
  it('keeps currencies apart', () => {
    const records = [
      buildFuelRecord(),
      buildFuelRecord({ currency: 'CZK', pricePerLitre: '34.9' }),
      buildFuelRecord(),
    ];

    expect(sumCostsByCurrency(records)).toEqual([
      { currency: 'CZK', amount: '10470.00' },
      { currency: 'EUR', amount: '960.00' },
    ]);
  });

  it('adds the rounded cost of each receipt', () => {
    const record = buildFuelRecord({ litres: '1', pricePerLitre: '1.005' });

    expect(sumCostsByCurrency([record, record])[0].amount).toBe('2.02');
  });
});
