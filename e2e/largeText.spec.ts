import type { Page } from '@playwright/test';
import { de } from '@/i18n/de';
import { scenarios } from './screens';
import { expect, test } from './support/fixtures';
import { LARGE_TEXT_OPTIONS } from './support/largeText';

/** A user's own text can have words of any length, so only the app's words must fit a line. */
const CATALOG_WORDS = [...new Set(JSON.stringify(de).match(/\p{L}+/gu))];

/** These are slow to set up, and other scenarios show the same screens. */
const EXCLUDED_SCENARIOS = ['diary of ten years', 'daily photos'];

function locateTexts(page: Page) {
  return page.locator('[dir=auto]:not([inert] *)').filter({ visible: true });
}

function listSplitWords(page: Page) {
  return locateTexts(page).evaluateAll(
    (elements, catalogWords) =>
      elements.flatMap(({ firstChild }) => {
        if (!(firstChild instanceof Text)) return [];
        return [...firstChild.data.matchAll(/\p{L}{4,}/gu)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          // The first letter after a soft hyphen shares its position with the hyphen on the line above.
          range.setStart(firstChild, index + 1);
          range.setEnd(firstChild, index + word.length);
          const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
          return lineCount > 1 && catalogWords.includes(word) ? [word] : [];
        });
      }),
    CATALOG_WORDS,
  );
}

function listOverflowingTexts(page: Page) {
  return locateTexts(page).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter(
        ({ offsetWidth, offsetHeight, parentElement }) =>
          parentElement &&
          (offsetWidth > parentElement.offsetWidth + 1 || offsetHeight > parentElement.offsetHeight + 1),
      )
      .map(({ textContent }) => textContent),
  );
}

// German has the longer words.
test.use({ locale: 'de-DE', ...LARGE_TEXT_OPTIONS });

test('the preview doubles the size of body text', async ({ openPhone, t }) => {
  const phone = await openPhone();

  await phone.launch();

  await expect(phone.page.getByText(t('account:signUp.action'))).toHaveCSS('font-size', '32px');
});

for (const [title, runScenario] of Object.entries(scenarios)) {
  if (EXCLUDED_SCENARIOS.includes(title)) continue;
  test(`${title}: every text fits at 200% text size`, async ({ openPhone, t, language }) => {
    await runScenario({
      openPhone,
      t,
      language,
      async capture({ page }, screenName) {
        await expect.poll(() => listSplitWords(page), `${screenName}, split words`).toEqual([]);
        await expect.poll(() => listOverflowingTexts(page), `${screenName}, overflow`).toEqual([]);
      },
    });
  });
}
