import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '@/design/tokens';
import { scenarios } from './screens';
import { expect, test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Off by default in axe, but the tags select it. It counts decorative text, such as an avatar's initial, as a label. */
const EXPERIMENTAL_RULE = 'label-content-name-mismatch';
const TARGET_SELECTOR =
  'button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link], [role=slider]';

async function listAxeViolations(builder: AxeBuilder) {
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
}

function listSmallTargets(page: Page) {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? ''}: ${offsetWidth} × ${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

// Targets are smallest on the narrowest phone.
test.use({ viewport: { width: 320, height: 844 } });

for (const [title, runScenario] of Object.entries(scenarios)) {
  test(`${title}: every screen meets WCAG AA in both themes and has large targets`, async ({
    openPhone,
    t,
    language,
  }) => {
    await runScenario({
      openPhone,
      t,
      language,
      async capture({ page }, screenName) {
        // The themes differ only in their colours.
        await setColorScheme(page, 'dark');
        const contrastAudit = new AxeBuilder({ page }).withRules('color-contrast');
        await expect.poll(() => listAxeViolations(contrastAudit), `${screenName}, dark`).toEqual([]);

        await setColorScheme(page, 'light');
        const fullAudit = new AxeBuilder({ page }).withTags(WCAG_TAGS).disableRules(EXPERIMENTAL_RULE);
        await expect.poll(() => listAxeViolations(fullAudit), `${screenName}, light`).toEqual([]);
        await expect.poll(() => listSmallTargets(page), screenName).toEqual([]);
      },
    });
  });
}
