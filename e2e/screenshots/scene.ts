import type { Entitlement } from '@/domain/entitlement';
import type { Roster } from '@/domain/roster/types';
import type { Settings } from '@/domain/settings';

import type { AppPage } from '../appPage';

export type Step = (app: AppPage) => Promise<unknown>;

/** One state of the app: the stored data, and the steps that lead to it from the home screen. */
export type Scene = {
  rosters?: Roster[];
  settings?: Partial<Settings>;
  entitlement?: Entitlement;
  hasUnreadableRoster?: boolean;
  snapshotText?: string;
  /** The dev entry's options, such as `ad=failToLoad`. */
  query?: string;
  steps?: Step[];
  /** Saves the PNG of "Share image" instead of screenshots. */
  savesSharedImage?: boolean;
};

/** A literal accessible name, or a function that translates one. */
type Label = string | RegExp | ((t: AppPage['t']) => string);

export function pressControl(role: 'button' | 'checkbox' | 'radio' | 'switch', label: Label): Step {
  return (app) => app.pressControl(role, typeof label === 'function' ? label(app.t) : label);
}

export const pressButton = (label: Label): Step => pressControl('button', label);

export const enterText =
  (text: string): Step =>
  (app) =>
    app.page.getByRole('textbox').fill(text);
