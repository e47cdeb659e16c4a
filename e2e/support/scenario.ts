import { expect, type Fixtures } from './fixtures';
import type { Phone } from './phone';

interface ScenarioContext extends Fixtures {
  /** Photographs or audits the screen that `phone` shows. Wait for its content first. */
  capture: (phone: Phone, screenName: string) => Promise<void>;
}

/** Each scenario walks through some screens and states, in the project's language. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;

/** Matches a part of a text. Covered screens and unselected tabs stay mounted, so it ignores them. */
export async function waitForText({ page }: Phone, text: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
