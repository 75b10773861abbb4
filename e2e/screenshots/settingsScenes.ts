import { serializeBackup } from '@/storage/backup';

import { createRosterScene } from './rosterScenes';
import { enterText, pressButton, type Scene, type Step } from './scene';
import { addWeeklyHistory, CLASS, FUTSAL, LONG_NAMES, SCHOOL, SPORTS_DAY } from './sceneData';

const rosters = [FUTSAL, CLASS];
const backupText = serializeBackup([addWeeklyHistory(FUTSAL, [4, 6]), LONG_NAMES, SPORTS_DAY]);
const fullHistoryRoster = addWeeklyHistory(FUTSAL, new Array<number>(3400).fill(4));

const openUnlock = pressButton((t) => t('pro.unlock'));
const watchAd = [openUnlock, pressButton((t) => t('unlock.watchAd'))];
const closeAd = pressButton('Close ad');
const hideAd: Step = (app) =>
  app.getControl('button', 'Close ad').evaluate((button) => button.parentElement?.remove());
const restorePurchase = [openUnlock, pressButton((t) => t('unlock.restore'))];
const openSettings = pressButton((t) => t('settings.title'));
const openTags = [openSettings, pressButton((t) => t('settings.manageTags'))];
const openBackup = [openSettings, pressButton((t) => t('backup.title'))];
const pickBackup = (text: string): Step[] => [
  ...openBackup,
  (app) => app.pickFile(app.t('backup.pick'), text),
];

const failWrites: Step = (app) => app.page.evaluate('Storage.prototype.setItem = null');
// The roster screen normalizes its search query during render.
const failRender: Step = async (app) => {
  await app.page.evaluate('String.prototype.normalize = null');
  await app.pressButton(FUTSAL.name);
};

export const SETTINGS_SCENES: Record<string, Scene> = {
  'unlock-offer': { steps: [openUnlock] },
  'unlock-loading': { steps: [...watchAd, hideAd] },
  'unlock-rewarded': { steps: [...watchAd, closeAd] },
  'unlock-closed-early': { query: 'ad=closedEarly', steps: [...watchAd, closeAd] },
  'unlock-unavailable': { query: 'ad=failToLoad', steps: watchAd },
  'unlock-restored': { query: 'billing=purchased', steps: restorePurchase },
  'unlock-nothing-purchased': { steps: restorePurchase },
  'unlock-restore-failed': { query: 'billing=failure', steps: restorePurchase },

  'settings-main': { steps: [openSettings] },
  'settings-language': { steps: [openSettings, pressButton((t) => t('settings.language'))] },
  'settings-delete-all': { steps: [openSettings, pressButton((t) => t('settings.deleteAll'))] },
  'settings-tags-empty': { steps: openTags },
  'settings-tags': { rosters, steps: openTags },
  'settings-tag-edit': { rosters, steps: [...openTags, pressButton('GK')] },

  'backup-empty': { steps: openBackup },
  'backup-export': {
    rosters,
    hasUnreadableRoster: true,
    steps: [...openBackup, pressButton((t) => t('backup.export'))],
  },
  'backup-preview': { rosters, steps: pickBackup(backupText) },
  'backup-error': { rosters, steps: pickBackup(backupText.slice(0, 200)) },

  'fault-unreadable-empty': { hasUnreadableRoster: true },
  'fault-unreadable-discard': {
    rosters,
    hasUnreadableRoster: true,
    steps: [pressButton((t) => t('common.discard'))],
  },
  'fault-save': createRosterScene(
    FUTSAL,
    failWrites,
    pressButton((t) => t('roster.allPresent')),
  ),
  'fault-snapshot': { snapshotText: backupText },
  'fault-snapshot-discard': {
    snapshotText: backupText,
    steps: [pressButton((t) => t('snapshot.decline'))],
  },
  'fault-crash': { rosters, steps: [failRender] },
  'fault-member-limit': createRosterScene(
    SCHOOL,
    pressButton((t) => t('roster.add')),
    enterText('Zoe'),
    pressButton((t) => t('common.save')),
  ),
  'fault-history-full': createRosterScene(
    fullHistoryRoster,
    pressButton((t) => t('roster.splitTeams')),
    pressButton((t) => t('splitSettings.split')),
    pressButton((t) => t('result.confirm')),
  ),
};
