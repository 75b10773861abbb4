import { range } from 'es-toolkit';

import { getNameKey } from '@/domain/names/normalizeName';
import type { Roster, TeamStyle } from '@/domain/roster/types';

export const TEAM_COLOR_COUNT = 8;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A to Z, then AA, AB and so on. */
export function getTeamLetter(teamIndex: number): string {
  const prefix = teamIndex < LETTERS.length ? '' : getTeamLetter(Math.floor(teamIndex / LETTERS.length) - 1);
  return prefix + LETTERS[teamIndex % LETTERS.length];
}

export function getTeamStyle(roster: Roster, teamIndex: number): TeamStyle {
  return roster.teamStyles.at(teamIndex) ?? { name: null, colorIndex: teamIndex % TEAM_COLOR_COUNT };
}

/**
 * Colours stay distinct within each cycle of `TEAM_COLOR_COUNT` teams: the team that had the new colour
 * receives the previous one. Names stay distinct too: the team that had the new name returns to its default.
 */
export function setTeamStyle(roster: Roster, teamIndex: number, newStyle: TeamStyle): Roster {
  const getCycleIndex = (index: number) => Math.floor(index / TEAM_COLOR_COUNT);
  const previousColorIndex = getTeamStyle(roster, teamIndex).colorIndex;
  const styleCount = Math.max(roster.teamStyles.length, (getCycleIndex(teamIndex) + 1) * TEAM_COLOR_COUNT);

  const teamStyles = range(styleCount).map((index) => {
    if (index === teamIndex) return newStyle;
    const style = getTeamStyle(roster, index);
    const hasNewColor =
      style.colorIndex === newStyle.colorIndex && getCycleIndex(index) === getCycleIndex(teamIndex);
    const hasNewName = getNameKey(style.name ?? '') === getNameKey(newStyle.name ?? '');
    return {
      name: hasNewName ? null : style.name,
      colorIndex: hasNewColor ? previousColorIndex : style.colorIndex,
    };
  });
  return { ...roster, teamStyles };
}
