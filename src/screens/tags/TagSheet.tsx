import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/NameSheet';
import { MAX_TAG_LENGTH } from '@/domain/limits';
import { omitRecord } from '@/domain/roster/records';
import { deleteTag, saveTag } from '@/domain/roster/tags';
import type { Tag } from '@/domain/roster/types';
import { toggleSpreadTag } from '@/domain/teams/splitCriteria';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import type { RouteProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useRoster } from '@/store/hooks';

export function TagSheet({ navigation, route }: RouteProps<'TagSheet'>) {
  const { rosterId, tagId, spreadsNewTag } = route.params;
  const { t } = useTranslation();
  const { random } = useServices();
  const { tags } = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const confirmDelete = useDeleteConfirmation();
  const tag = tags.find(({ id }) => id === tagId);

  function saveLabel(label: string) {
    const id = tagId ?? random.createId();
    const isSaved = editRoster((roster) =>
      saveTag(spreadsNewTag ? toggleSpreadTag(roster, id) : roster, { id, label }),
    );
    if (isSaved) navigation.goBack();
  }

  function requestDelete({ id, label }: Tag) {
    confirmDelete(label, t('tags.deleteMessage'), () => {
      editRoster((roster) => deleteTag(roster, id));
      navigation.goBack();
    });
  }

  return (
    <NameSheet
      title={tag ? t('tags.editTitle') : t('tags.new')}
      label={t('tags.nameLabel')}
      placeholder={t('tags.namePlaceholder')}
      initialName={tag?.label ?? ''}
      maxLength={MAX_TAG_LENGTH}
      otherNames={omitRecord(tags, tagId).map(({ label }) => label)}
      onSave={saveLabel}
      onDelete={tag && (() => requestDelete(tag))}
    />
  );
}
