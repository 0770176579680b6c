import type { Phone } from './Phone';

/** Opens the refuel form from the Fuel screen and fills it. */
export async function fillRefuelOnPhone(
  phone: Phone,
  {
    station = 'Esso Amberg',
    odometer = '412 960',
    litres = '420,5',
    price = '1,689',
  } = {},
) {
  await phone.pressControl('Add refuel');
  await phone.fillField('Station', station);
  await phone.fillField('Odometer', odometer);
  await phone.fillField('Litres', litres);
  await phone.fillField('Price per litre', price);
}
