import { xor } from 'es-toolkit';
import * as fc from 'fast-check';

import { MAX_GROUP_SIZE, MAX_NAME_LENGTH, MAX_TAG_LENGTH, MIN_GROUP_SIZE } from '@/domain/limits';
import { normalizeName } from '@/domain/names/normalizeName';
import { validateName } from '@/domain/names/validateName';
import { indexPeople } from '@/domain/names/personIndex';
import { applyPasteEdits, createPasteRows } from '@/domain/paste/pasteRows';
import { applyPaste, summarizePaste } from '@/domain/paste/pasteSummary';
import { deleteGroup, saveGroup } from '@/domain/roster/groups';
import { deleteHistoryEntry } from '@/domain/roster/history';
import { deleteMember, updateMember } from '@/domain/roster/members';
import { RESTORE_CHOICES } from '@/domain/roster/restorePlan';
import { createRoster } from '@/domain/roster/rosters';
import { deleteTag, saveTag } from '@/domain/roster/tags';
import { GROUP_KINDS, SKILL_LEVELS, SPLIT_MODES } from '@/domain/roster/types';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/domain/settings';
import { updateSplitOptions } from '@/domain/teams/splitCriteria';
import { setSplitMode, SPLIT_VALUE_RANGES } from '@/domain/teams/teamCount';
import { setTeamStyle, TEAM_COLOR_COUNT } from '@/domain/teams/teamStyles';
import { validateSplit } from '@/domain/teams/validateSplit';

// Each action does what its screen does, with the same validation. `index` selects among the options.

const pickItem = (items, index) => items[index % items.length];
const pickId = (records, index) => pickItem(records, index)?.id;
const getIds = (records) => records.map(({ id }) => id);

function getValidName(text, maxLength = MAX_NAME_LENGTH) {
  return validateName(text, { maxLength, otherNames: [] }) ? 'Name' : normalizeName(text);
}

const ROSTER_EDITS = {
  renameRoster: (roster, { text }) => ({ ...roster, name: getValidName(text) }),
  pasteEveryLine(roster, { lines, isOn }, createIdentity) {
    const memberIndex = indexPeople(roster.members);
    const rows = createPasteRows(lines.join('\n'), memberIndex);
    const editByRowId = new Map(rows.map((row) => [row.id, { isSelected: true }]));
    const summary = summarizePaste(applyPasteEdits(rows, editByRowId, memberIndex));
    return applyPaste(roster, summary, isOn, createIdentity);
  },
  editMember: (roster, { index, text, isOn }) =>
    updateMember(roster, pickId(roster.members, index), {
      name: getValidName(text),
      skill: pickItem(SKILL_LEVELS, index),
      present: isOn,
      tagIds: getIds(roster.tags),
    }),
  deleteMember: (roster, { index }) => deleteMember(roster, pickId(roster.members, index)),
  addTag: (roster, { text }, createIdentity) =>
    saveTag(roster, { id: createIdentity().id, label: getValidName(text, MAX_TAG_LENGTH) }),
  deleteTag: (roster, { index }) => deleteTag(roster, pickId(roster.tags, index)),
  addGroup(roster, { index }, createIdentity) {
    const memberIds = getIds(roster.members).slice(0, 1 + (index % MAX_GROUP_SIZE));
    if (memberIds.length < MIN_GROUP_SIZE) return roster;
    return saveGroup(roster, { id: createIdentity().id, kind: pickItem(GROUP_KINDS, index), memberIds });
  },
  deleteGroup: (roster, { index }) => deleteGroup(roster, pickId(roster.groups, index)),
  setSplitMode: (roster, { index }) => setSplitMode(roster, pickItem(SPLIT_MODES, index)),
  setSplitValue(roster, { isOn }) {
    const { min, max } = SPLIT_VALUE_RANGES[roster.splitMode];
    return { ...roster, splitValue: isOn ? max : min };
  },
  setSplitOptions: (roster, { isOn }) =>
    updateSplitOptions(roster, {
      avoidRecent: isOn,
      spreadTagIds: xor(roster.splitOptions.spreadTagIds, getIds(roster.tags)),
    }),
  setTeamStyle: (roster, { index, text, isOn }) =>
    setTeamStyle(roster, index % 11, {
      name: isOn ? getValidName(text) : null,
      colorIndex: index % TEAM_COLOR_COUNT,
    }),
  deleteSplit: (roster, { index }) => deleteHistoryEntry(roster, pickId(roster.history, index)),
};

const ROSTER_ACTIONS = {
  deleteRoster: ({ actions }, roster) => actions.deleteRoster(roster.id),
  restoreRoster: ({ actions }, roster, { index }) =>
    actions.restoreRosters([
      { roster: { ...roster, history: [] }, choice: pickItem(RESTORE_CHOICES, index) },
    ]),
  confirmNewSplit({ actions, getState }, roster, { isOn }) {
    if (validateSplit(roster, getState().isProActive)) return;
    actions.startSplit(roster.id);
    if (isOn) actions.redoSplit(roster.id);
    actions.confirmSplit(roster.id);
  },
};

const APP_ACTIONS = {
  createRoster: ({ actions }, { text, index }) =>
    actions.saveRosters([
      createRoster(actions.createIdentity(), getValidName(text), pickItem(SPLIT_MODES, index)),
    ]),
  updateSettings: ({ actions }, { index, isOn }) =>
    actions.updateSettings({
      showSkillOnResult: isOn,
      defaultSplitMode: pickItem(SPLIT_MODES, index),
      theme: pickItem(THEME_PREFERENCES, index),
      language: pickItem(LANGUAGE_PREFERENCES, index),
    }),
  watchAd: ({ actions }) => actions.watchAd(() => false),
  restorePurchase: ({ actions }) => actions.restorePurchase(),
  // A failed removal rejects, and stays queued like any failed write.
  deleteAllData: ({ actions }) => Promise.allSettled([actions.deleteAllData()]),
};

const textArbitrary = fc.oneof(
  fc.string({ maxLength: 35, size: 'max' }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('Sato', '1. 佐藤 (GK)', 'Not coming:', '😀'.repeat(30), '\uFE0F', '\uD83D'),
);

export const actionsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys({ ...ROSTER_EDITS, ...ROSTER_ACTIONS, ...APP_ACTIONS })),
    rosterIndex: fc.nat(5),
    index: fc.nat(59),
    isOn: fc.boolean(),
    text: textArbitrary,
    lines: fc.array(textArbitrary, { maxLength: 6 }),
  }),
  { maxLength: 25, size: 'max' },
);

export async function performAction(store, action) {
  const { kind, rosterIndex } = action;
  const { editRoster, createIdentity } = store.actions;
  const roster = pickItem(store.getState().rosters, rosterIndex);
  if (APP_ACTIONS[kind]) await APP_ACTIONS[kind](store, action);
  else if (roster && ROSTER_ACTIONS[kind]) ROSTER_ACTIONS[kind](store, roster, action);
  else if (roster) editRoster(roster.id, (current) => ROSTER_EDITS[kind](current, action, createIdentity));
}
