import path from 'node:path';
import { scenarios } from './screens';
import { test } from './support/fixtures';

for (const [title, runScenario] of Object.entries(scenarios)) {
  test(title, async ({ openPhone, t, language }, { project }) => {
    const outputDirectory = path.join(__dirname, '../screenshots', project.name.replace('screenshots-', ''));
    await runScenario({
      openPhone,
      t,
      language,
      async capture({ page }, screenName) {
        await page.screenshot({
          path: path.join(outputDirectory, `${screenName}.png`),
          animations: 'disabled',
        });
      },
    });
  });
}
