import type { Page } from '@playwright/test';

import { sizes } from '@/theme/tokens';

const CONTROL_ROLES = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'slider',
  'link',
  'textbox',
  'combobox',
] as const;

/** Absorbs the rounding of fractional layout positions. */
const TOLERANCE_PX = 0.5;

/** Returns the markup of each visible control whose accessible name has no letter or digit. */
export async function findUnnamedControls(page: Page): Promise<string[]> {
  const markupByRole = await Promise.all(
    CONTROL_ROLES.map((role) =>
      page
        .getByRole(role, { name: /^[^a-z0-9]*$/i })
        .filter({ visible: true })
        .evaluateAll((controls) => controls.map((control) => control.outerHTML)),
    ),
  );
  return markupByRole.flat();
}

/** Returns the name and size of each visible control below the minimum touch target. */
export async function findUndersizedControls(page: Page): Promise<string[]> {
  const controls = await CONTROL_ROLES.map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { width, height } = element.getBoundingClientRect();
        return { name: element.ariaLabel ?? element.textContent, width, height };
      }),
    );
  if (controls.length === 0) throw new Error('The page has no visible controls to measure.');
  return controls
    .filter(({ width, height }) => Math.min(width, height) < sizes.touchTarget - TOLERANCE_PX)
    .map(({ name, width, height }) => `${name}: ${width} × ${height}`);
}

/** Returns the content of each text or control that is truncated or extends past the viewport. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto], [role], input')
    .filter({ visible: true })
    .evaluateAll((elements, tolerancePx) => {
      const isInHorizontalScroller = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScroller(element.parentElement));

      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const isPastViewport = left < -tolerancePx || right > window.innerWidth + tolerancePx;
          const isTruncated = element.matches('[dir]') && element.scrollWidth > element.clientWidth;
          return isTruncated || (isPastViewport && !isInHorizontalScroller(element));
        })
        .map((element) => element.ariaLabel ?? element.textContent);
    }, TOLERANCE_PX);
}
