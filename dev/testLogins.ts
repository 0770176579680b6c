/** The only test logins. They exist in development databases and the in-memory backend. */
export const TEST_COMPANY = {
  code: 'NORDTRANS',
  name: 'Nordtrans s.r.o.',
  timeZone: 'Europe/Prague',
};
export const TEST_PASSWORD = 'kilopost-dev';
export const TEST_DRIVER = { username: 'jnovak', name: 'Jan Novák' };
export const TEST_CO_DRIVER = { username: 'akowalska', name: 'Anna Kowalska' };
export const TEST_PLATE = '5AX 2841';
