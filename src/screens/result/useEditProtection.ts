import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/DialogHost';
import { useAppNavigation } from '@/navigation/routes';
import { useSelector } from '@/store/hooks';

/** Asks before leaving Result while swaps or attendance changes are unconfirmed. */
export function useEditProtection(isConfirmed: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  // An edit keeps the `historyEntryId` of the revision before it. A split or Redo has a new one.
  const isEdited = useSelector(
    ({ revisions }) => revisions.at(-2)?.historyEntryId === revisions.at(-1)?.historyEntryId,
  );

  usePreventRemove(isEdited && !isConfirmed, ({ data }) => {
    showDialog({
      title: t('discardChanges.title'),
      message: t('result.unconfirmedEdits'),
      confirmation: { label: t('common.discard'), onConfirm: () => navigation.dispatch(data.action) },
    });
  });
}
