import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import { useTranslation } from 'react-i18next';

import { countMembers, type DisplayTeam } from '@/domain/teams/displayTeams';
import { getTeamLetter } from '@/domain/teams/teamStyles';

/** Formats dates, names and teams in the current language. Timestamps are ISO strings. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const parseTimestamp = (timestamp: string) => dayjs(timestamp).locale(i18n.language);

  /** Returns "today" and the like for a near day, and adds the year only when it is not the current one. */
  function formatDay(timestamp: string, style: 'day' | 'weekday'): string {
    const date = parseTimestamp(timestamp);
    const now = dayjs();
    if (date.isSame(now, 'day')) return t('date.today');
    if (date.isSame(now.subtract(1, 'day'), 'day')) return t('date.yesterday');
    if (date.isSame(now.add(1, 'day'), 'day')) return t('date.tomorrow');
    return date.format(date.isSame(now, 'year') ? t(`date.${style}`) : t(`date.${style}WithYear`));
  }

  const formatTime = (timestamp: string) => parseTimestamp(timestamp).format('HH:mm');

  return {
    formatDay,
    formatTime,
    formatDayAndTime: (timestamp: string) =>
      t('date.dayAndTime', { day: formatDay(timestamp, 'weekday'), time: formatTime(timestamp) }),
    formatFullDate: (timestamp: string) => parseTimestamp(timestamp).format(t('date.weekdayWithYear')),
    formatList: (items: string[]) => items.join(t('common.listSeparator')),
    formatCaption: (parts: string[]) => parts.join(t('common.captionSeparator')),
    formatTeamName: ({ name, teamIndex }: Pick<DisplayTeam, 'name' | 'teamIndex'>) =>
      name ?? t('team.defaultName', { letter: getTeamLetter(teamIndex) }),
    formatTeamSize: ({ members, skillTotal }: DisplayTeam) => {
      const people = t('count.people', { count: members.length });
      return skillTotal === null ? people : t('team.sizeWithSkill', { people, skillTotal });
    },
    formatSplitSize: (teams: DisplayTeam[]) =>
      t('team.splitSize', {
        people: t('count.people', { count: countMembers(teams) }),
        teams: t('count.teams', { count: teams.length }),
      }),
  };
}
