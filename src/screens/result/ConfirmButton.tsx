import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDialog } from '@/components/DialogHost';
import { showToast } from '@/components/Toast';
import { useLimitCheck } from '@/hooks/useLimitCheck';
import { useServices } from '@/services/ServicesContext';
import { useActions } from '@/store/hooks';
import { layout } from '@/theme/metrics';

export function ConfirmButton({ rosterId, isConfirmed }: { rosterId: string; isConfirmed: boolean }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { findHistoryOverflow, confirmSplit } = useActions();
  const showDialog = useDialog();
  const checkLimit = useLimitCheck();

  function saveSplit(entryIdsToDelete: string[]) {
    if (!checkLimit(confirmSplit(rosterId, entryIdsToDelete))) return;
    device.playHaptic('success');
    showToast('success', t('result.savedToHistory'));
  }

  function handlePress() {
    const overflowIds = findHistoryOverflow(rosterId);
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
      ignoresSecondTap
      onPress={handlePress}
      style={layout.fill}
    />
  );
}
