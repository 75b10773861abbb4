import { range } from 'es-toolkit';

import type { Roster } from '@/domain/roster/types';

import { createRosterScene } from './rosterScenes';
import { pressButton, pressControl, type Scene, type Step } from './scene';
import {
  AD_PRO,
  CLASS,
  createGroup,
  createSmallRoster,
  FUTSAL,
  FUTSAL_WITH_RULES,
  LONG_NAMES,
  SCHOOL,
  SPORTS_DAY,
} from './sceneData';

const createSettingsScene = (roster: Roster, ...steps: Step[]) =>
  createRosterScene(
    roster,
    pressButton((t) => t('roster.splitTeams')),
    ...steps,
  );

const createResultScene = (roster: Roster, ...steps: Step[]) =>
  createSettingsScene(
    roster,
    pressButton((t) => t('splitSettings.split')),
    ...steps,
  );

const addPro = (scene: Scene): Scene => ({ ...scene, entitlement: AD_PRO });
const addSkill = (scene: Scene): Scene => ({ ...scene, settings: { showSkillOnResult: true } });

function createImageScenes(name: string, roster: Roster): Record<string, Scene> {
  const scene = { ...createResultScene(roster), savesSharedImage: true };
  return { [`image-${name}`]: scene, [`image-${name}-skill`]: addSkill(scene) };
}

const openApartGroups = pressButton((t) => t('proFeature.apart.title'));
const openSpreadTags = pressButton((t) => t('proFeature.spreadTags.title'));
const openAttendance = pressButton((t) => t('attendance.title'));
const openNewGroup = pressButton((t) => t('groups.new'));
const toggleMembers = (...names: string[]) => names.map((name) => pressControl('checkbox', name));
const unmetGroups = [createGroup('apart', [1, 2, 4, 6]), createGroup('together', [0, 5])];

export const SPLIT_SCENES: Record<string, Scene> = {
  'split-locked': createSettingsScene(FUTSAL),
  'split-pro': addPro(createSettingsScene(FUTSAL_WITH_RULES)),
  'split-expired': createSettingsScene(FUTSAL_WITH_RULES),
  'split-single-team': createSettingsScene({ ...FUTSAL, splitMode: 'perTeam', splitValue: 10 }),
  'split-invalid-group': addPro(
    createSettingsScene({ ...CLASS, groups: [createGroup('together', range(5))] }),
  ),

  'rules-no-groups': addPro(createSettingsScene(FUTSAL, openApartGroups)),
  'rules-groups': addPro(createSettingsScene(FUTSAL_WITH_RULES, openApartGroups)),
  'rules-new-group': addPro(createSettingsScene(LONG_NAMES, openApartGroups, openNewGroup)),
  'rules-conflict': addPro(
    createSettingsScene(FUTSAL_WITH_RULES, openApartGroups, openNewGroup, ...toggleMembers('Priya', 'Noor')),
  ),
  'rules-tags': addPro(createSettingsScene(FUTSAL_WITH_RULES, openSpreadTags)),
  'rules-no-tags': addPro(createSettingsScene(createSmallRoster(4), openSpreadTags)),

  'result-three-teams': createResultScene(FUTSAL),
  'result-two-of-two': createResultScene(createSmallRoster(4)),
  'result-two-of-five': createResultScene(createSmallRoster(10)),
  'result-thirty-of-four': createResultScene(SPORTS_DAY),
  'result-skill': addSkill(
    createResultScene(
      CLASS,
      pressButton((t) => t('result.redo')),
    ),
  ),
  'result-long-names': addSkill(createResultScene(LONG_NAMES)),

  'notice-unmet-rules': addPro(createResultScene({ ...FUTSAL_WITH_RULES, groups: unmetGroups })),
  'notice-expired': createResultScene(FUTSAL_WITH_RULES),
  'notice-redo': createResultScene(
    createSmallRoster(2),
    pressButton((t) => t('result.redo')),
  ),
  'notice-confirmed': createResultScene(
    FUTSAL,
    pressButton((t) => t('result.confirm')),
  ),
  'notice-image-too-large': createResultScene(
    SCHOOL,
    pressButton((t) => t('share.image')),
  ),

  'edit-selected': createResultScene(FUTSAL, pressButton('Sato')),
  'edit-attendance': createResultScene(FUTSAL, openAttendance),
  'edit-arrival': createResultScene(
    FUTSAL,
    openAttendance,
    ...toggleMembers('Omar'),
    pressButton((t) => t('common.done')),
  ),
  'edit-discard': createResultScene(
    FUTSAL,
    openAttendance,
    ...toggleMembers('Omar'),
    pressButton((t) => t('common.done')),
    pressButton((t) => t('common.back')),
  ),
  'edit-team-style': createResultScene(FUTSAL, pressButton(/B, 4/)),

  ...createImageScenes('10', createSmallRoster(10)),
  ...createImageScenes('34', CLASS),
  ...createImageScenes('120', SPORTS_DAY),
  ...createImageScenes('120-two-teams', { ...SPORTS_DAY, splitMode: 'teams', splitValue: 2 }),
  ...createImageScenes('long-names', LONG_NAMES),
};
