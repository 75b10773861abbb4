import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { getMemberNames } from '@/domain/roster/members';
import type { Roster } from '@/domain/roster/types';
import { MIN_TEAM_COUNT } from '@/domain/teams/teamCount';
import type { SplitError } from '@/domain/teams/validateSplit';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useFormatters } from '@/i18n/useFormatters';
import { useAppNavigation } from '@/navigation/routes';

export function SplitErrorNotice({ roster, error }: { roster: Roster; error: SplitError }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const navigation = useAppNavigation();
  const editRoster = useRosterEditor(roster.id);
  const setTwoTeams = () =>
    editRoster((current) => ({ ...current, splitMode: 'teams', splitValue: MIN_TEAM_COUNT }));
  const openGroups = () => navigation.navigate('GroupListSheet', { rosterId: roster.id, kind: 'together' });

  switch (error.kind) {
    case 'tooFewPresent':
      return <Callout severity="warning" message={t('roster.tooFewPresent')} />;
    case 'singleTeam':
      return (
        <Callout
          severity="warning"
          message={t('splitSettings.singleTeam')}
          actions={[{ label: t('splitSettings.makeTwoTeams'), onPress: setTwoTeams }]}
        />
      );
    case 'togetherTooLarge':
      return (
        <Callout
          severity="warning"
          message={t('splitSettings.togetherTooLarge', {
            names: formatList(getMemberNames(roster, error.memberIds)),
            maxTeamSize: error.maxTeamSize,
          })}
          actions={[{ label: t('splitSettings.editGroups'), onPress: openGroups }]}
        />
      );
  }
}
