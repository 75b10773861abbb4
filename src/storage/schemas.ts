import { z } from 'zod';

import type { Entitlement } from '@/domain/entitlement';
import {
  MAX_GROUP_COUNT,
  MAX_GROUP_SIZE,
  MAX_MEMBER_COUNT,
  MAX_NAME_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from '@/domain/limits';
import { exceedsLength } from '@/domain/names/length';
import { removeDanglingReferences } from '@/domain/roster/references';
import { GROUP_KINDS, type Roster, SKILL_LEVELS, SPLIT_MODES } from '@/domain/roster/types';
import { LANGUAGE_PREFERENCES, type Settings, THEME_PREFERENCES } from '@/domain/settings';
import { SPLIT_VALUE_RANGES } from '@/domain/teams/teamCount';
import { TEAM_COLOR_COUNT } from '@/domain/teams/teamStyles';

// A field added to any of these schemas needs a `.default()`, so that values stored without it still load.

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();

const createNameSchema = (maxLength: number) =>
  z.string().refine((name) => name.trim() !== '' && !exceedsLength(name, maxLength));

const createRecordListSchema = <T extends { id: string }>(recordSchema: z.ZodType<T>) =>
  z.array(recordSchema).refine((records) => new Set(records.map(({ id }) => id)).size === records.length);

const memberSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  name: createNameSchema(MAX_NAME_LENGTH),
  skill: z.literal(SKILL_LEVELS),
  present: z.boolean(),
  tagIds: z.array(idSchema),
});

const tagSchema = z.object({ id: idSchema, label: createNameSchema(MAX_TAG_LENGTH) });

const groupSchema = z.object({
  id: idSchema,
  kind: z.enum(GROUP_KINDS),
  memberIds: z.array(idSchema).max(MAX_GROUP_SIZE),
});

const teamStyleSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH).nullable(),
  colorIndex: z.int().min(0).lt(TEAM_COLOR_COUNT),
});

const historyTeamSchema = teamStyleSchema
  .extend({ memberIds: z.array(z.string()), memberNames: z.array(z.string()) })
  .refine((team) => team.memberIds.length === team.memberNames.length);

const historyEntrySchema = z.object({
  id: idSchema,
  confirmedAt: timestampSchema,
  teams: z.array(historyTeamSchema).min(1),
});

export const rosterSchema: z.ZodType<Roster> = z
  .object({
    id: idSchema,
    createdAt: timestampSchema,
    name: createNameSchema(MAX_NAME_LENGTH),
    lastUsedAt: timestampSchema,
    splitMode: z.enum(SPLIT_MODES),
    splitValue: z.int(),
    showSkill: z.boolean(),
    members: createRecordListSchema(memberSchema).max(MAX_MEMBER_COUNT),
    tags: createRecordListSchema(tagSchema).max(MAX_TAG_COUNT),
    groups: createRecordListSchema(groupSchema).max(MAX_GROUP_COUNT),
    splitOptions: z.object({ avoidRecent: z.boolean(), spreadTagIds: z.array(idSchema) }),
    teamStyles: z.array(teamStyleSchema),
    history: createRecordListSchema(historyEntrySchema),
  })
  .refine(({ splitMode, splitValue }) => {
    const { min, max } = SPLIT_VALUE_RANGES[splitMode];
    return splitValue >= min && splitValue <= max;
  })
  .transform(removeDanglingReferences);

export const settingsSchema: z.ZodType<Settings> = z.object({
  showSkillOnResult: z.boolean(),
  defaultSplitMode: z.enum(SPLIT_MODES),
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGE_PREFERENCES),
  hasRequestedTracking: z.boolean(),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  proUntil: timestampSchema.nullable(),
  purchasedPro: z.boolean(),
});

export const backupSchema = z.object({
  exportedAt: timestampSchema,
  rosters: createRecordListSchema(rosterSchema),
});
