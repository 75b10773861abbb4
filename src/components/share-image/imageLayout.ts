import { chunk, clamp, range, sumBy } from 'es-toolkit';

import type { DisplayMember, DisplayTeam } from '@/domain/teams/displayTeams';

/** The largest bitmap side that every phone's GPU supports. */
export const MAX_IMAGE_SIDE_PX = 4096;

/** A larger image is scaled down towards this side, which limits the memory of the capture. */
const PREFERRED_IMAGE_SIDE_PX = 3000;

/** The narrowest image is 540 units, so this makes it 1080 px. */
const MAX_PIXELS_PER_UNIT = 2;
/** Below this, names are under 26 px tall and blur when a chat app compresses the image. */
const MIN_PIXELS_PER_UNIT = 1.2;

/** Chat apps crop or shrink the preview of a taller image. */
const MAX_ASPECT_RATIO = 1.6;

/** Sizes in layout units. */
export const IMAGE_METRICS = {
  minWidth: 540,
  padding: 24,
  gap: 14,
  gridColumnWidth: 380,
  cardPadding: 8,
  cardHeaderHeight: 46,
  nameFontSize: 22,
  namePadding: 7,
  nameRowHeight: 38,
  titleAndFooterHeight: 160,
};

export type ImageLayout = {
  width: number;
  height: number;
  cardColumnCount: number;
  cardWidth: number;
  nameColumnWidth: number;
  pixelsPerUnit: number;
};

/** Latin, Greek and Cyrillic letters average under 0.6 em. Japanese is 1 em, and emoji slightly more. */
function estimateNameWidth({ name, skill }: DisplayMember): number {
  const nameEmCount = sumBy(Array.from(name), (character) => (character < '\u1100' ? 0.6 : 1));
  const skillEmCount = skill === null ? 0 : 1;
  return (nameEmCount + skillEmCount) * IMAGE_METRICS.nameFontSize + 2 * IMAGE_METRICS.namePadding;
}

/** Returns how many name columns `member` spans. A name wider than the card wraps within the card. */
export function getNameColumnSpan(member: DisplayMember, nameColumnWidth: number): number {
  return Math.ceil(estimateNameWidth(member) / nameColumnWidth);
}

/** `height` is an estimate: the rendered image is as tall as its text needs. */
function createLayout(teams: DisplayTeam[], gridColumnCount: number): ImageLayout {
  const { minWidth, padding, gap, gridColumnWidth, cardPadding, cardHeaderHeight, nameRowHeight } =
    IMAGE_METRICS;
  const width = Math.max(minWidth, 2 * padding + gridColumnCount * (gridColumnWidth + gap) - gap);
  const cardColumnCount = Math.min(gridColumnCount, teams.length);
  const cardWidth = (width - 2 * padding + gap) / cardColumnCount - gap;
  const nameColumnCount = Math.floor((2 * gridColumnCount) / cardColumnCount);
  // One unit of slack stops pixel rounding from wrapping the last column.
  const nameColumnWidth = (cardWidth - 2 * cardPadding) / nameColumnCount - 1;

  function estimateCardHeight({ members }: DisplayTeam): number {
    const cellCount = sumBy(members, (member) => getNameColumnSpan(member, nameColumnWidth));
    return cardHeaderHeight + 2 * cardPadding + Math.ceil(cellCount / nameColumnCount) * nameRowHeight;
  }

  const gridHeight = sumBy(
    chunk(teams, cardColumnCount),
    (row) => Math.max(...row.map(estimateCardHeight)) + gap,
  );
  const height = IMAGE_METRICS.titleAndFooterHeight + gridHeight;
  const preferredPixelsPerUnit = PREFERRED_IMAGE_SIDE_PX / Math.max(width, height);
  const pixelsPerUnit = clamp(preferredPixelsPerUnit, MIN_PIXELS_PER_UNIT, MAX_PIXELS_PER_UNIT);
  return { width, height, cardColumnCount, cardWidth, nameColumnWidth, pixelsPerUnit };
}

/** Returns the layout with the fewest columns that reads well in a chat, or null when none can be captured. */
export function getImageLayout(teams: DisplayTeam[]): ImageLayout | null {
  const maxColumnCount = Math.floor(MAX_IMAGE_SIDE_PX / MIN_PIXELS_PER_UNIT / IMAGE_METRICS.gridColumnWidth);
  const isAcceptable = ({ width, height, pixelsPerUnit }: ImageLayout) =>
    height <= width * MAX_ASPECT_RATIO && Math.max(width, height) * pixelsPerUnit <= MAX_IMAGE_SIDE_PX;
  const layouts = range(1, maxColumnCount + 1).map((columnCount) => createLayout(teams, columnCount));
  return layouts.find(isAcceptable) ?? null;
}
