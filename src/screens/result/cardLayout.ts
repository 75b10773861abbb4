import { chunk, clamp, sumBy } from 'es-toolkit';

import type { DisplayMember, DisplayTeam } from '@/domain/teams/displayTeams';
import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

export const CARD_HEADER_HEIGHT = 46;
export const CARD_PADDING = SPACING.xs;

const LIST_FOOTER_HEIGHT = 48;
const MAX_GRID_ROW_HEIGHT = 56;
const MAX_LARGE_ROW_HEIGHT = 88;

/** A longer name would wrap in large type on a phone. */
const MAX_LARGE_NAME_LENGTH = 18;

/** Divisible by each column count, so that a segment ends on a full row. */
const SEGMENT_MEMBER_COUNT = 24;

export type NameLayout = { columnCount: number; rowHeight: number };

/** Uses one column of large names when they all fit in `viewport`, and spreads the rows over its spare height. */
export function getNameLayout(teams: DisplayTeam[], viewport: { width: number; height: number }): NameLayout {
  const cardOverhead = CARD_HEADER_HEIGHT + 2 * CARD_PADDING;
  const namesHeight =
    viewport.height - SPACING.lg - teams.length * cardOverhead - (teams.length - 1) * SPACING.md;
  const countRows = (columnCount: number) =>
    sumBy(teams, (team) => Math.ceil(team.members.length / columnCount));

  const fitsOneColumn =
    countRows(1) * TOUCH_TARGET_SIZE <= namesHeight &&
    teams.every((team) => team.members.every(({ name }) => name.length <= MAX_LARGE_NAME_LENGTH));
  const gridColumnCount = viewport.width >= MAX_CONTENT_WIDTH && teams[0].members.length > 4 ? 3 : 2;
  const columnCount = fitsOneColumn ? 1 : gridColumnCount;
  const spareRowHeight = Math.floor((namesHeight - LIST_FOOTER_HEIGHT) / countRows(columnCount));
  const maxRowHeight = fitsOneColumn ? MAX_LARGE_ROW_HEIGHT : MAX_GRID_ROW_HEIGHT;
  return { columnCount, rowHeight: clamp(spareRowHeight, TOUCH_TARGET_SIZE, maxRowHeight) };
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
