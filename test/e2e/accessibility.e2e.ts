import { readFileSync } from 'node:fs';
import { WINDOW_SIZES } from '../screenshots/saveScreenshot';
import { expect, test } from '../support/fixtures';
import {
  findControlProblems,
  findUnlabelledDrawings,
} from '../tour/findAccessibilityProblems';
import { runTour, VISIT_GROUPS } from '../tour/runTour';
import { Tour } from '../tour/Tour';

// Controls are smallest in the narrowest window and the longest language.
test.use({ locale: 'de', viewport: WINDOW_SIZES.small });

for (const [groupName, visits] of Object.entries(VISIT_GROUPS)) {
  test(`controls and charts are accessible on the ${groupName} screens`, async ({
    backend,
    fleet,
    page,
    phone,
  }) => {
    test.slow();
    const tour = new Tour(phone, 'de', async viewName => {
      expect.soft(await findControlProblems(page), viewName).toEqual([]);
      expect.soft(await findUnlabelledDrawings(page), viewName).toEqual([]);
    });

    await runTour(tour, visits, { backend, fleet });
  });
}

test('the tour visits every screen of the navigator', () => {
  const source = readFileSync('src/navigation/AppNavigator.tsx', 'utf8');
  const screenNames = Array.from(
    source.matchAll(/<Stack\.Screen\s+name="(\w+)"/g),
    match => match[1],
  );

  const visitedNames = Object.values(VISIT_GROUPS).flatMap(Object.keys);

  expect(visitedNames.sort()).toEqual(screenNames.sort());
});
