import { createTextSchema, instantSchema } from './schemas';

describe('instantSchema', () => {
  it('converts an offset to UTC', () => {
    expect(instantSchema.parse('2027-01-08T10:42:00+01:00')).toBe(
      '2027-01-08T09:42:00.000Z',
    );
  });

  it.each([
    'yesterday',
    '2027-01-08T10:42:00',
    '2027-02-30T10:00:00Z',
    '0001-01-01T00:00:00Z',
  ])('refuses %s', text => {
    expect(instantSchema.safeParse(text).success).toBe(false);
  });
});

describe('createTextSchema', () => {
  it('trims surrounding spaces', () => {
    expect(createTextSchema(4).parse('  Gate ')).toBe('Gate');
  });

  it('accepts a surrogate pair', () => {
    expect(createTextSchema(4).parse('🚚')).toBe('🚚');
  });

  it.each(['', '   ', 'a\0b', 'a\ud83d', 'Gates'])('refuses %j', text => {
    expect(createTextSchema(4).safeParse(text).success).toBe(false);
  });
});
