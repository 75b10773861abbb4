import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { useBusyAction } from '@/components/useBusyAction';
import { isSplitConfirmed } from '@/domain/roster/history';
import { getResultDisplayTeams } from '@/domain/teams/displayTeams';
import { useLimitCheck } from '@/hooks/useLimitCheck';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useTeamSharing } from '@/hooks/useTeamSharing';
import { useFormatters } from '@/i18n/useFormatters';
import type { RouteProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useActions, useRoster, useSelector } from '@/store/hooks';
import { selectCurrentRevision } from '@/store/selectors';
import { layout } from '@/theme/metrics';

import { ConfirmButton } from './ConfirmButton';
import { ResultNotices } from './ResultNotices';
import { TeamList } from './TeamList';
import { useEditProtection } from './useEditProtection';

export function ResultScreen({ navigation, route }: RouteProps<'Result'>) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const { formatSplitSize } = useFormatters();
  const { device } = useServices();
  const { redoSplit, undoRevision, swapTeamMembers, syncTeamAttendance } = useActions();
  const editRoster = useRosterEditor(rosterId);
  const checkLimit = useLimitCheck();
  const { shareText, isSharingText, shareImage, isSharingImage, imageView } = useTeamSharing();

  const roster = useRoster(rosterId);
  const revision = useSelector(selectCurrentRevision);
  const canUndo = useSelector((state) => state.revisions.length > 1);
  const canShowSkill = useSelector((state) => state.settings.showSkillOnResult);
  const teams = getResultDisplayTeams(roster, revision, canShowSkill && roster.showSkill);
  const isConfirmed = isSplitConfirmed(roster, revision.historyEntryId, revision.teams);

  useEditProtection(isConfirmed);
  useEffect(() => device.acquireWakeLock(), [device]);
  // All changes made in the attendance sheet apply as one revision when it closes.
  useFocusEffect(useCallback(() => syncTeamAttendance(rosterId), [syncTeamAttendance, rosterId]));

  const [isRedoing, runRedo] = useBusyAction(() => {
    redoSplit(rosterId);
    device.playHaptic('impact');
  });

  const header = (
    <TitleBar title={t('result.title')} subtitle={formatSplitSize(teams)}>
      {canUndo && (
        <IconButton
          icon="corner-up-left"
          label={t('result.undo')}
          onPress={() => checkLimit(undoRevision(rosterId))}
        />
      )}
      {canShowSkill && (
        <IconButton
          icon={roster.showSkill ? 'eye' : 'eye-off'}
          label={roster.showSkill ? t('result.hideSkill') : t('result.showSkill')}
          onPress={() => editRoster((current) => ({ ...current, showSkill: !current.showSkill }))}
        />
      )}
      <IconButton
        icon="user-plus"
        label={t('attendance.title')}
        onPress={() => navigation.navigate('AttendanceSheet', { rosterId })}
      />
    </TitleBar>
  );

  const footer = (
    <>
      <ButtonRow>
        <Button
          icon="message-square"
          label={t('share.text')}
          isBusy={isSharingText}
          onPress={() => shareText(teams)}
          style={layout.fill}
        />
        <Button
          icon="image"
          label={t('share.image')}
          isBusy={isSharingImage}
          onPress={() => shareImage({ rosterName: roster.name, timestamp: new Date().toISOString(), teams })}
          style={layout.fill}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          isLarge
          variant="tonal"
          icon="refresh-cw"
          label={t('result.redo')}
          isBusy={isRedoing}
          ignoresSecondTap
          onPress={runRedo}
          style={layout.fill}
        />
        <ConfirmButton rosterId={rosterId} isConfirmed={isConfirmed} />
      </ButtonRow>
    </>
  );

  return (
    <>
      {imageView}
      <Screen header={header} footer={footer}>
        <TeamList
          revision={revision}
          teams={teams}
          notices={<ResultNotices roster={roster} revision={revision} teams={teams} />}
          onSwap={(firstId, secondId) => swapTeamMembers(rosterId, firstId, secondId)}
          onEditTeam={(teamIndex) => navigation.navigate('TeamStyleSheet', { rosterId, teamIndex })}
        />
      </Screen>
    </>
  );
}
