import { useTranslation } from 'react-i18next';

import { countMembers, type DisplayTeam } from '@/domain/teams/displayTeams';
import { getTeamLetter } from '@/domain/teams/teamStyles';

/** Formats lists and teams in the current language. */
export function useFormatters() {
  const { t } = useTranslation();
  return {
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
