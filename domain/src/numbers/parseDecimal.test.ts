import { parseDecimal } from './parseDecimal';

describe('parseDecimal', () => {
  it.each([
    ['4', '4'],
    ['3,8', '3.8'],
    ['3.80', '3.80'],
    [',5', '0.5'],
    ['5,', '5'],
    ['007', '7'],
    ['3, 8', '3.8'],
    ['1 234,5', '1234.5'],
    ['1\u202F234,5', '1234.5'],
    ['1’234.5', '1234.5'],
    ['1.234,5', '1234.5'],
    ['1,234.5', '1234.5'],
    ['1.234.567', '1234567'],
    ['\u200E3,8\n', '3.8'],
  ])('parses %j as %s', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  it.each(['-18,5', '−18,5', '–18.5', '- 18,5'])(
    'keeps the sign of %j',
    text => {
      expect(parseDecimal(text)).toEqual({ value: '-18.5' });
    },
  );

  it('returns no negative zero', () => {
    expect(parseDecimal('-0')).toEqual({ value: '0' });
  });

  it('reports blank text as empty', () => {
    expect(parseDecimal('  ')).toEqual({ errorCode: 'empty' });
  });

  it.each([
    ',',
    '-',
    'abc',
    '1e3',
    '0x10',
    '1,2,3',
    '1..2',
    '412 5',
    '4-1',
    '1.23,4',
  ])('rejects %j', text => {
    expect(parseDecimal(text)).toEqual({ errorCode: 'invalid_number' });
  });
});
