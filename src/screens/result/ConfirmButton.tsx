import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDialog } from '@/components/DialogHost';
import { showToast } from '@/components/Toast';
import { isSplitConfirmed } from '@/domain/roster/history';
import type { Roster } from '@/domain/roster/types';
import type { Revision } from '@/domain/teams/revisions';
import { useLimitCheck } from '@/hooks/useLimitCheck';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/store/hooks';
import { layout } from '@/theme/metrics';

export function ConfirmButton({ roster, revision }: { roster: Roster; revision: Revision }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { findHistoryOverflow, confirmSplit } = useActions();
  const showDialog = useDialog();
  const checkLimit = useLimitCheck();
  const isConfirmed = isSplitConfirmed(roster, revision.historyEntryId, revision.teams);

  function saveSplit(entryIdsToDelete: string[]) {
    if (!checkLimit(confirmSplit(roster.id, entryIdsToDelete))) return;
    device.playHaptic('success');
    showToast('success', t('result.savedToHistory'));
  }

  function handlePress() {
    const overflowIds = findHistoryOverflow(roster.id);
    if (overflowIds.length === 0) {
      saveSplit([]);
      return;
    }
    showDialog({
      title: t('result.historyFullTitle'),
      message: t('result.historyFull', { count: overflowIds.length }),
      confirmation: { label: t('result.deleteOldest'), onConfirm: () => saveSplit(overflowIds) },
    });
  }

  return (
    <Button
      variant="primary"
      icon={isConfirmed ? 'check-circle' : 'check'}
      label={isConfirmed ? t('result.confirmed') : t('result.confirm')}
      isDisabled={isConfirmed}
      onPress={handlePress}
      style={layout.fill}
    />
  );
}
