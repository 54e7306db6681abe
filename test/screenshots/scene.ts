import type { SampleContext } from '@sumbi/dev/sample/loadSampleContent';
import type { SampleHandle } from '@sumbi/dev/sample/members';
import type { Page } from 'playwright-core';

/** Returns the text of a key such as `common:actions.save` in the language being captured. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** One picture. Each file in scenes/ has a list of scenes as its default export. */
export interface Scene {
  name: string;
  /** A sample member, a guest, or a new member who has no data. */
  viewer: SampleHandle | 'guest' | 'newcomer';
  path: string | ((sample: SampleContext) => Promise<string>);
  /** Brings the page into the state to capture. */
  prepare?(page: Page, t: Translate): Promise<void>;
}
