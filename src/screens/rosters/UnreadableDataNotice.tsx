import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { useDialog } from '@/components/DialogHost';
import { showToast } from '@/components/Toast';
import { useBusyAction } from '@/components/useBusyAction';
import { useActions, useSelector } from '@/store/hooks';
import { selectCanDiscardUnreadableData, selectHasUnreadableData } from '@/store/selectors';

export function UnreadableDataNotice() {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const { retryUnreadableData, discardUnreadableData } = useActions();
  const hasUnreadableData = useSelector(selectHasUnreadableData);
  const canDiscard = useSelector(selectCanDiscardUnreadableData);
  const [isRetrying, retryRead] = useBusyAction(async () => {
    const isRecovered = await retryUnreadableData();
    if (!isRecovered) showToast('warning', t('storage.stillUnreadable'));
  });
  if (!hasUnreadableData) return null;

  function discardData() {
    discardUnreadableData().catch(() => showToast('error', t('storage.deleteFailed')));
  }

  function confirmDiscard() {
    showDialog({
      title: t('storage.discardTitle'),
      message: t('storage.discardMessage'),
      confirmation: { label: t('common.discard'), onConfirm: discardData },
    });
  }

  const retryAction = { label: t('common.retry'), onPress: retryRead, isBusy: isRetrying };
  const discardAction = { label: t('common.discard'), onPress: confirmDiscard };
  return (
    <Callout
      severity="warning"
      message={t('storage.unreadable')}
      actions={canDiscard ? [retryAction, discardAction] : [retryAction]}
    />
  );
}
