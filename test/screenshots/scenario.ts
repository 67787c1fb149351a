import type { TFunction } from 'i18next';

import type { Preview } from '../browser/support/openPreview';
import type { Variant } from './variants';

export interface ScenarioContext extends Pick<Preview, 'page' | 'controls'> {
  variant: Variant;
  /** The app's translator for the variant's language. */
  t: TFunction;
  capture(name: string): Promise<void>;
  /** Accepts console errors that the scenario provokes, such as a refused connection. */
  allowConsoleError(pattern: RegExp): void;
}

/** Each file in scenarios/ exports one as `runScenario`. It starts on a fresh install. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
