import { expect, type BrowserContext, type Locator, type WebSocketRoute } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Catalog } from '@/i18n/en';
import { TEST_PASSWORD } from '@etappe/dev/accounts/createAccount';
import { API_URL } from './environment';

/** Accepts the keys of every catalog, as `namespace:key`. */
export type Translate = TFunction<['common', ...(keyof Catalog)[]]>;
export type Phone = Awaited<ReturnType<typeof createPhone>>;

export const DRAG_STEP_COUNT = 15;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export async function createPhone(context: BrowserContext, t: Translate) {
  let isOnline = true;
  const sockets = new Set<WebSocketRoute>();
  // Only the API is cut off, because a relaunch still has to load the app itself.
  await context.route(`${API_URL}/**`, (route) =>
    isOnline ? route.fallback() : route.abort('internetdisconnected'),
  );
  await context.routeWebSocket(`${API_URL.replace('http', 'ws')}/**`, async (socket) => {
    if (isOnline) sockets.add(socket).add(socket.connectToServer());
    else await socket.close();
  });
  const page = await context.newPage();

  const devToolsSession = await context.newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  return {
    page,
    /** A second session would reset the safe-area insets. */
    devToolsSession,
    /** Starts the app at `path`. */
    async launch(path = '/') {
      // A form that has just closed goes back in the history, which aborts a navigation.
      await expect(() => page.goto(path)).toPass({ timeout: 60_000 });
      await expect(page.getByRole('button').first()).toBeVisible();
    },
    /** Leaves out covered screens and unselected tabs, which stay mounted. */
    getVisibleText(text: string | RegExp) {
      return page.getByText(text, { exact: true }).filter({ visible: true });
    },
    /** A string must equal the button's label. */
    async press(name: string | RegExp) {
      await page.getByRole('button', { name, exact: true }).click();
    },
    async pressInDialog(name: string) {
      await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    },
    async openTab(name: string) {
      await page.getByRole('tab', { name }).click();
    },
    async scrollTo(heading: string) {
      await page
        .getByRole('heading', { name: heading, exact: true })
        .evaluate((element) => element.parentElement?.scrollIntoView());
    },
    /** Drags from the centre of `locator` and rests before releasing, so that nothing coasts. */
    async dragHorizontally(locator: Locator, distance: number) {
      await locator.hover();
      const box = await locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
      await page.mouse.down();
      await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, {
        steps: DRAG_STEP_COUNT,
      });
      await page.waitForTimeout(200);
      await page.mouse.up();
    },
    async fill(label: string, text: string) {
      await page.getByRole('textbox', { name: label, exact: true }).fill(text);
    },
    /** Sets the date or time button with `label` to a LocalDate or LocalTime. */
    async pickValue(label: string, value: string) {
      await page.getByRole('button', { name: `${label}: ` }).click();
      await page.getByRole('dialog').locator('input').fill(value);
      await this.pressInDialog(t('done'));
    },
    async signIn(email: string, password = TEST_PASSWORD) {
      await this.launch('/sign-in');
      await page.getByRole('textbox').first().fill(email);
      await page.locator('input[type=password]').fill(password);
      await page.keyboard.press('Enter');
      await expect(page.getByRole('tab', { name: t('tabs.index') })).toBeVisible({ timeout: 90_000 });
    },
    async setOnline(value: boolean) {
      isOnline = value;
      if (isOnline) {
        await page.evaluate(() => window.dispatchEvent(new Event('online')));
      } else {
        await Promise.all([...sockets].map((socket) => socket.close()));
        sockets.clear();
      }
    },
  };
}
