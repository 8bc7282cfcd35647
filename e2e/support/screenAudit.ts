import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

/** The global that `axeCore.source` defines in the page. */
declare const axe: typeof axeCore;

const MIN_TOUCH_TARGET_SIZE = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Finds touch targets that are too small, and text that overflows or breaks inside a word. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const findVisibleElements = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
    const describeElement = (element: HTMLElement) =>
      `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`;
    const isInHorizontalScroller = (element: HTMLElement | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement));

    function findBrokenWords(element: HTMLElement): string[] {
      const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
      return textNodes.flatMap((node) =>
        [...node.data.matchAll(/[A-Za-z]{2,}/g)].flatMap((match) => {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
          return lineTops.size > 1 ? `word "${match[0]}" breaks across lines` : [];
        }),
      );
    }

    const controls = findVisibleElements(
      'button, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]',
    );
    const texts = findVisibleElements('[dir=auto]');
    const smallTargets = controls.flatMap((control) => {
      const { offsetWidth: width, offsetHeight: height } = control;
      return Math.min(width, height) < minSize
        ? `touch target ${describeElement(control)} is ${width} by ${height}`
        : [];
    });
    const overflows = [...controls, ...texts].flatMap((element) => {
      const { left, right } = element.getBoundingClientRect();
      const parent = element.parentElement?.getBoundingClientRect();
      const exceedsParent =
        texts.includes(element) &&
        parent !== undefined &&
        (left < parent.left - 1 || right > parent.right + 1);
      const exceedsScreen =
        (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
      return exceedsParent || exceedsScreen
        ? `${describeElement(element)} overflows horizontally`
        : [];
    });
    return [...smallTargets, ...overflows, ...texts.flatMap(findBrokenWords)];
  }, MIN_TOUCH_TARGET_SIZE);
}

export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(axeCore.source);
  const violations = await page.evaluate(
    async (runOnly) => (await axe.run({ runOnly, resultTypes: ['violations'] })).violations,
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 160)}`),
  );
}
