import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/DialogHost';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useAppNavigation } from '@/navigation/routes';
import { useActions } from '@/store/hooks';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const { deleteAllData } = useActions();

  async function deleteDataAndReport() {
    try {
      await deleteAllData();
      showToast('success', t('settings.deletedAll'));
      if (navigation.isFocused()) navigation.goBack();
    } catch {
      showToast('error', t('storage.deleteFailed'));
    }
  }

  function requestDelete() {
    showDialog({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmation: { label: t('settings.deleteAllConfirm'), onConfirm: () => void deleteDataAndReport() },
    });
  }

  return (
    <ListRow
      title={t('settings.deleteAll')}
      titleColor="error"
      trailing={<Icon name="trash-2" size={18} color="error" />}
      onPress={requestDelete}
    />
  );
}
