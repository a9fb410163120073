import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const TOUCH_TARGET_SIZE = 44;
export const ANIMATION_DURATION_MS = 700;
// The rules that carry over to a phone: names, states and contrast.
const ACCESSIBILITY_RULES = [
  'button-name',
  'link-name',
  'label',
  'image-alt',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'nested-interactive',
  'color-contrast',
];

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'textbox', 'searchbox'] as const;
// The header's back button and the calendar's days are the system's on a phone.
const SYSTEM_CONTROL_LABEL_PATTERN = /, back$|^\d+年\d+月\d+日$/;

/** Describes each control whose width or height is below `TOUCH_TARGET_SIZE`. */
function findSmallTargets(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) => union.or(locator));
  return controls.evaluateAll(
    (elements: HTMLElement[], { minimumSize, systemLabelPattern }) =>
      elements
        .filter(({ ariaLabel }) => !systemLabelPattern.test(ariaLabel ?? ''))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
        .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel}: ${offsetWidth} × ${offsetHeight}`),
    { minimumSize: TOUCH_TARGET_SIZE, systemLabelPattern: SYSTEM_CONTROL_LABEL_PATTERN },
  );
}

/**
 * Declares one screenshot: opens `url`, runs `prepare`, and writes `screenshots/<project>/<name>.png`.
 * Its touch targets are measured, and at 390 points it is also checked with axe.
 */
export function captureScreen(name: string, url: string, prepare?: (page: Page) => Promise<unknown>): void {
  test(name, async ({ page, viewport }, { project }) => {
    const session = await page.context().newCDPSession(page);
    const insets = viewport?.width === 320 ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(url);
    await page.getByRole('button').or(page.getByRole('heading')).filter({ visible: true }).first().waitFor();
    await prepare?.(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });

    expect(await findSmallTargets(page)).toEqual([]);
    if (viewport?.width !== 390) return;
    const { violations } = await new AxeBuilder({ page }).withRules(ACCESSIBILITY_RULES).analyze();
    expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
  });
}

/** Scrolls whatever is under the middle of the screen. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  // Some screens render their lower sections after the first paint.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}
