import type { SplitMode } from '@/domain/roster/types';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'ja'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];

export type Settings = {
  showSkillOnResult: boolean;
  /** The split mode of new rosters. */
  defaultSplitMode: SplitMode;
  theme: (typeof THEME_PREFERENCES)[number];
  language: (typeof LANGUAGE_PREFERENCES)[number];
  hasRequestedTracking: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  showSkillOnResult: false,
  defaultSplitMode: 'teams',
  theme: 'system',
  language: 'system',
  hasRequestedTracking: false,
};
