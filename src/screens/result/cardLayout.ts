import { chunk } from 'es-toolkit';

import { countMembers, type DisplayMember, type DisplayTeam } from '@/domain/teams/displayTeams';
import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

export const CARD_HEADER_HEIGHT = 46;
export const CARD_PADDING = SPACING.xs;

const MAX_NAME_ROW_HEIGHT = 72;

/** Divisible by each column count, so that a segment ends on a full row. */
const SEGMENT_MEMBER_COUNT = 24;

export type NameLayout = { columnCount: number; rowHeight: number };

/** Uses one column of large names when every team then fits in `viewport` without scrolling. */
export function getNameLayout(teams: DisplayTeam[], viewport: { width: number; height: number }): NameLayout {
  const cardOverhead = CARD_HEADER_HEIGHT + 2 * CARD_PADDING + SPACING.md;
  const rowHeight = Math.floor(
    (viewport.height - SPACING.lg - teams.length * cardOverhead) / countMembers(teams),
  );
  if (rowHeight >= TOUCH_TARGET_SIZE)
    return { columnCount: 1, rowHeight: Math.min(rowHeight, MAX_NAME_ROW_HEIGHT) };
  const usesThreeColumns = viewport.width >= MAX_CONTENT_WIDTH && teams[0].members.length > 4;
  return { columnCount: usesThreeColumns ? 3 : 2, rowHeight: TOUCH_TARGET_SIZE };
}

/** A list item: a whole card, or one part of a large team's card, so that its names are virtualized too. */
export type CardSegment = {
  key: string;
  team: DisplayTeam;
  members: DisplayMember[];
  isFirst: boolean;
  isLast: boolean;
};

export function getCardSegments(teams: DisplayTeam[]): CardSegment[] {
  return teams.flatMap((team) =>
    chunk(team.members, SEGMENT_MEMBER_COUNT).map((members, index, segments) => ({
      key: `${team.teamIndex}:${index}`,
      team,
      members,
      isFirst: index === 0,
      isLast: index === segments.length - 1,
    })),
  );
}
