import type { Phone } from './phone';

/** Breaks the preview's SQLite, which runs in a worker, until the next launch. */
export async function injectDatabaseFault({ page }: Phone, fault: 'error' | 'timeout') {
  await page.evaluate((shouldThrow) => {
    Worker.prototype.postMessage = () => {
      if (shouldThrow) throw new Error('injected database fault');
    };
  }, fault === 'error');
}

/** Makes the check-in calendar throw, until the next launch. */
export async function injectRenderFault({ page }: Phone) {
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- Replacing the method is the fault.
    Date.prototype.getUTCDay = () => {
      throw new Error('injected render fault');
    };
  });
}
