import type { Fixtures } from './fixtures';
import type { Phone } from './phone';

interface ScenarioContext extends Fixtures {
  /** Photographs or audits the screen that `phone` shows. Wait for its content first. */
  capture: (phone: Phone, screenName: string) => Promise<void>;
}

/** Each scenario walks through some screens and states, in the project's language. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;
