import type { Roster } from '@/domain/roster/types';

import { enterText, pressButton, pressControl, type Scene, type Step } from './scene';
import {
  AD_PRO,
  addWeeklyHistory,
  CLASS,
  createSmallRoster,
  EMPTY,
  FUTSAL,
  LONG_NAMES,
  PURCHASED_PRO,
  SPORTS_DAY,
} from './sceneData';

const SIGN_UP_LIST =
  'Tuesday futsal 19:00\n1. Sato (GK)\n2. Ito\n3. Zoe\n4. Marco\n5. Yui ❌\nWaiting list:\n1. Lena';

const rosters = [FUTSAL, CLASS, LONG_NAMES, SPORTS_DAY];

export function createRosterScene(roster: Roster, ...steps: Step[]): Scene {
  return { rosters: [roster], steps: [pressButton(roster.name), ...steps] };
}

const swipeClassRow: Step = (app) => app.swipeRowLeft(CLASS.name);
const openSearch = pressButton((t) => t('search.open'));
const openRateMode = pressButton((t) => t('roster.rate'));
const selectTagsSegment = pressControl('radio', (t) => t('tags.label'));
const openNewMember = pressButton((t) => t('roster.add'));
const openMember = (name: string) => pressButton((t) => t('roster.editMember', { name }));
const openPaste = pressButton((t) => t('paste.title'));
const pasteSignUpList = [openPaste, enterText(SIGN_UP_LIST)];
const openHistory = pressButton((t) => t('history.title'));
const pressDelete = pressButton((t) => t('common.delete'));

export const ROSTER_SCENES: Record<string, Scene> = {
  'home-empty': {},
  'home-list': { rosters, entitlement: AD_PRO },
  'home-swipe': { rosters, entitlement: PURCHASED_PRO, steps: [swipeClassRow] },
  'home-delete': { rosters, steps: [swipeClassRow, pressDelete] },
  'home-rename': { rosters, steps: [swipeClassRow, pressButton((t) => t('common.rename'))] },
  'home-new-error': {
    steps: [pressButton((t) => t('rosters.createFirst')), enterText('The Wednesday Evening Walking Club')],
  },

  'roster-empty': createRosterScene(EMPTY),
  'roster-full': createRosterScene(FUTSAL),
  'roster-long-names': createRosterScene(LONG_NAMES),
  'roster-disabled': createRosterScene(
    SPORTS_DAY,
    pressButton((t) => t('roster.clearAll')),
  ),
  'roster-search': createRosterScene(SPORTS_DAY, openSearch, enterText('ava')),
  'roster-search-empty': createRosterScene(FUTSAL, openSearch, enterText('xyz')),

  'rate-skill': createRosterScene(CLASS, openRateMode),
  'rate-long-names': createRosterScene(LONG_NAMES, openRateMode),
  'rate-tags': createRosterScene(FUTSAL, openRateMode, selectTagsSegment),
  'rate-no-tags': createRosterScene(createSmallRoster(4), openRateMode, selectTagsSegment),

  'member-edit': createRosterScene(FUTSAL, openMember('Sato')),
  'member-many-tags': createRosterScene(LONG_NAMES, openMember(LONG_NAMES.members[1].name)),
  'member-duplicate': createRosterScene(FUTSAL, openNewMember, enterText('sato')),
  'member-delete': createRosterScene(FUTSAL, openMember('Sato'), pressDelete),
  'member-added': createRosterScene(
    FUTSAL,
    openNewMember,
    enterText('Zoe'),
    pressButton((t) => t('member.addNext')),
  ),
  'member-new-tag': createRosterScene(
    FUTSAL,
    openNewMember,
    pressButton((t) => t('tags.new')),
  ),

  'paste-empty': createRosterScene(EMPTY, openPaste),
  'paste-preview': createRosterScene(FUTSAL, ...pasteSignUpList),
  'paste-attendance': createRosterScene(
    FUTSAL,
    ...pasteSignUpList,
    pressControl('switch', (t) => t('paste.onlyThese')),
  ),
  'paste-nobody-coming': createRosterScene(
    FUTSAL,
    openPaste,
    enterText('Out: Sato, Ito'),
    pressControl('switch', (t) => t('paste.onlyThese')),
  ),
  'paste-correct': createRosterScene(
    FUTSAL,
    ...pasteSignUpList,
    pressButton((t) => t('paste.correctLabel', { name: 'Ito' })),
  ),
  'paste-discard': createRosterScene(
    FUTSAL,
    ...pasteSignUpList,
    pressButton((t) => t('common.close')),
  ),
  'paste-too-long': createRosterScene(EMPTY, openPaste, enterText('Mira Voss, '.repeat(10_000))),

  'history-empty': createRosterScene(FUTSAL, openHistory),
  'history-full': createRosterScene(addWeeklyHistory(FUTSAL, [4, 6, 3]), openHistory),
  'history-long-names': createRosterScene(addWeeklyHistory(LONG_NAMES, [4]), openHistory),
  'history-delete': createRosterScene(
    addWeeklyHistory(FUTSAL, [4]),
    openHistory,
    pressButton((t) => t('history.delete')),
  ),
};
