import { expect, test } from '../support/fixtures';
import { EXTREMES, insertExtremeRows } from '../support/insertExtremeRows';
import { visitEveryScreen } from '../support/screenTour';

/** A crash, a collection that the app refused, or a value that it could not format. */
const FAILURE_TEXT =
  /Something went wrong|Could not load|Cannot reach dispatch|NaN|Invalid date|undefined|Infinity/;

for (const [extremeName, extreme] of Object.entries(EXTREMES)) {
  test(`every screen shows rows with the ${extremeName} values that the schema allows`, async ({
    backend,
    fleet,
    phone,
  }) => {
    await insertExtremeRows(backend, fleet, extreme);
    await phone.signIn();

    await visitEveryScreen(phone, (name, control) =>
      test.step(name, async () => {
        await control.click();
        await expect(phone.getControl('Loading', 'progressbar')).toHaveCount(0);
        await expect(phone.getText(FAILURE_TEXT)).toHaveText([]);
      }),
    );
  });
}
