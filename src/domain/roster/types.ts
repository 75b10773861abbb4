export const SKILL_LEVELS = [1, 2, 3, 4, 5];
export const DEFAULT_SKILL = 3;

export const SPLIT_MODES = ['teams', 'perTeam'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export const GROUP_KINDS = ['apart', 'together'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

/** The id and ISO creation time of a new record. */
export type RecordIdentity = { id: string; createdAt: string };

export type Member = RecordIdentity & { name: string; skill: number; present: boolean; tagIds: string[] };

export type Tag = { id: string; label: string };

export type ConstraintGroup = { id: string; kind: GroupKind; memberIds: string[] };

export type SplitOptions = { avoidRecent: boolean; spreadTagIds: string[] };

/** A null `name` is the default name, "Team A" and so on, in the current language. */
export type TeamStyle = { name: string | null; colorIndex: number };

/** `memberNames` is a snapshot parallel to `memberIds`, so it outlives renames and deletes. */
export type HistoryTeam = TeamStyle & { memberIds: string[]; memberNames: string[] };

export type HistoryEntry = { id: string; confirmedAt: string; teams: HistoryTeam[] };

export type Roster = RecordIdentity & {
  name: string;
  lastUsedAt: string;
  splitMode: SplitMode;
  splitValue: number;
  showSkill: boolean;
  /** In display order. */
  members: Member[];
  tags: Tag[];
  groups: ConstraintGroup[];
  splitOptions: SplitOptions;
  /** By team index. Teams past its end have the default style. */
  teamStyles: TeamStyle[];
  /** Newest first. */
  history: HistoryEntry[];
};
