import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '@/components/Callout';
import { ExpiredRulesNotice } from '@/components/ExpiredRulesNotice';
import { getMemberNames } from '@/domain/roster/members';
import { pickRecords } from '@/domain/roster/records';
import type { Roster } from '@/domain/roster/types';
import type { MemberMove, SplitWarning } from '@/domain/split/types';
import type { DisplayTeam } from '@/domain/teams/displayTeams';
import type { Revision } from '@/domain/teams/revisions';
import { hasProRules } from '@/domain/teams/splitCriteria';
import { useFormatters } from '@/i18n/useFormatters';
import { useSelector } from '@/store/hooks';
import { layout } from '@/theme/metrics';

import { GroupWarning } from './GroupWarning';

type Props = { roster: Roster; revision: Revision; teams: DisplayTeam[] };

export function ResultNotices({ roster, revision, teams }: Props) {
  const { t } = useTranslation();
  const { formatList, formatTeamName } = useFormatters();
  const isProActive = useSelector((state) => state.isProActive);
  const { warnings, arrivals, transfers } = revision;
  const hasWarning = (kind: SplitWarning['kind']) => warnings.some((warning) => warning.kind === kind);

  const getMoveNames = ({ memberId, teamIndex }: MemberMove) => ({
    name: getMemberNames(roster, [memberId])[0],
    team: formatTeamName(teams[teamIndex]),
  });
  const moveMessages = [
    ...arrivals.map((move) => t('result.arrival', getMoveNames(move))),
    ...transfers.map((move) => t('result.transfer', getMoveNames(move))),
  ];
  const unevenTagIds = warnings.flatMap((warning) => (warning.kind === 'tagUneven' ? [warning.tagId] : []));
  const unevenTagLabels = pickRecords(roster.tags, unevenTagIds).map((tag) => tag.label);
  const areRulesIgnored = !revision.usesProRules && hasProRules(roster);

  if (moveMessages.length === 0 && warnings.length === 0 && !areRulesIgnored) return null;
  return (
    <View style={layout.listHeader}>
      {moveMessages.length > 0 && <Callout severity="info" message={moveMessages.join('\n')} />}
      {hasWarning('redoLessEven') && <Callout severity="info" message={t('result.warning.redoLessEven')} />}
      {hasWarning('redoUnchanged') && <Callout severity="info" message={t('result.warning.redoUnchanged')} />}
      {areRulesIgnored &&
        (isProActive ? <Callout severity="info" message={t('pro.rulesNeedRedo')} /> : <ExpiredRulesNotice />)}
      <GroupWarning kind="togetherUnmet" roster={roster} warnings={warnings} />
      <GroupWarning kind="apartUnmet" roster={roster} warnings={warnings} />
      {unevenTagLabels.length > 0 && (
        <Callout
          severity="warning"
          message={t('result.warning.tagUneven', { tags: formatList(unevenTagLabels) })}
        />
      )}
    </View>
  );
}
