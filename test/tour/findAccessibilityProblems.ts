import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET_SIZE = 48;

// react-native-web gives every Pressable a tabindex. A modal's focus traps have one too.
const CONTROL_SELECTOR =
  'input, textarea, button, [tabindex="0"]:not([role="presentation"]), [aria-disabled]';

/** Describes each visible control without a role, a label or a large enough touch target. */
export async function findControlProblems(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        description: element.ariaLabel || element.outerHTML.slice(0, 200),
        isExposed: !element.closest('[aria-hidden="true"]'),
        hasRole: element.matches('input, textarea, [role]'),
        hasLabel: Boolean(element.ariaLabel?.trim()),
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  return controls.flatMap(
    ({ description, isExposed, hasRole, hasLabel, size }) =>
      [
        isExposed && !hasRole && 'has no role',
        isExposed && !hasLabel && 'has no label',
        size < MIN_TOUCH_TARGET_SIZE && `has a touch target of ${size}`,
      ]
        .filter(Boolean)
        .map(problem => `"${description}" ${problem}`),
  );
}

/** Returns the markup of each visible drawing that is neither labelled nor marked as decorative. */
export function findUnlabelledDrawings(page: Page): Promise<string[]> {
  return page
    .locator('svg')
    .filter({ visible: true })
    .evaluateAll(drawings =>
      drawings
        .filter(
          drawing =>
            !drawing.closest(
              '[role][aria-label]:not([aria-label=""]), [aria-hidden="true"]',
            ),
        )
        .map(drawing => drawing.outerHTML.slice(0, 200)),
    );
}
