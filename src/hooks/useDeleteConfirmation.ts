import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/DialogHost';
import { showToast } from '@/components/Toast';

/** Returns a function that asks before deleting the record called `name`, and reports the deletion. */
export function useDeleteConfirmation(): (name: string, message: string, deleteRecord: () => void) => void {
  const { t } = useTranslation();
  const showDialog = useDialog();
  return (name, message, deleteRecord) => {
    function handleConfirm() {
      deleteRecord();
      showToast('success', t('common.deleted', { name }));
    }
    showDialog({
      title: t('common.deleteTitle', { name }),
      message,
      confirmation: { label: t('common.delete'), onConfirm: handleConfirm },
    });
  };
}
