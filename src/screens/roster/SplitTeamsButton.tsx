import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { getPresentMembers } from '@/domain/roster/members';
import { MIN_TEAM_COUNT } from '@/domain/teams/teamCount';
import { useSelector } from '@/store/hooks';
import { selectRoster } from '@/store/selectors';

import { useSheetNavigation } from './useSheetNavigation';

export function SplitTeamsButton({ rosterId }: { rosterId: string }) {
  const { t } = useTranslation();
  const openSheet = useSheetNavigation(rosterId);
  const hasTooFewPresent = useSelector(
    (state) => getPresentMembers(selectRoster(state, rosterId)).length < MIN_TEAM_COUNT,
  );
  return (
    <>
      {hasTooFewPresent && (
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {t('roster.tooFewPresent')}
        </Text>
      )}
      <Button
        variant="primary"
        icon="shuffle"
        label={t('roster.splitTeams')}
        isDisabled={hasTooFewPresent}
        onPress={() => openSheet('SplitSettingsSheet')}
      />
    </>
  );
}
