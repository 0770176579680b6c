import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp, runAndSettle } from './renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const VALID_FIELDS = {
  Station: 'Autohof Oberpfalz',
  Odometer: '100700',
  Litres: '412,5',
  'Price per litre': '1,600',
};

export async function openFuel(
  tables?: RenderOptions['tables'],
  prepareDevice?: RenderOptions['prepareDevice'],
) {
  const app = await renderApp({ tables, prepareDevice });
  await pressControl('Fuel');
  return app;
}

/** Opens the form from the Fuel screen and fills it validly. `fields` overrides texts by label. */
export async function fillRefuelForm(
  fields: Partial<typeof VALID_FIELDS> = {},
) {
  await pressControl('Add refuel');
  for (const [label, text] of Object.entries({ ...VALID_FIELDS, ...fields })) {
    await fillField(label, text);
  }
}

export async function submitRefuel(fields?: Partial<typeof VALID_FIELDS>) {
  await fillRefuelForm(fields);
  await pressControl('Save refuel');
}

/** Changes one field of the record that is open. */
export async function correctRefuel(label: string, text: string) {
  await pressControl('Correct refuel');
  await fillField(label, text);
  await pressControl('Save refuel');
}

export async function pickRefuelTime(at: string) {
  await pressControl(/^Date and time/);
  const picker = screen.getByTestId('date-time-picker');
  await runAndSettle(() => fireEvent(picker, 'confirm', at));
}
