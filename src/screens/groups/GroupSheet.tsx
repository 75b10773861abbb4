import { intersection, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { MemberPickerSheet } from '@/components/MemberPickerSheet';
import { SaveButtons } from '@/components/SaveButtons';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { MAX_GROUP_SIZE, MIN_GROUP_SIZE } from '@/domain/limits';
import { deleteGroup, findGroupConflicts, saveGroup } from '@/domain/roster/groups';
import { getMemberNames } from '@/domain/roster/members';
import type { Member } from '@/domain/roster/types';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useFormatters } from '@/i18n/useFormatters';
import type { RouteProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useRoster } from '@/store/hooks';

export function GroupSheet({ navigation, route }: RouteProps<'GroupSheet'>) {
  const { rosterId, kind } = route.params;
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { random } = useServices();
  const roster = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const confirmDelete = useDeleteConfirmation();

  const [groupId] = useState(() => route.params.groupId ?? random.createId());
  const savedMemberIds = roster.groups.find(({ id }) => id === groupId)?.memberIds ?? [];
  const [memberIds, setMemberIds] = useState(savedMemberIds);
  const group = { id: groupId, kind, memberIds };
  const conflictIds = findGroupConflicts(saveGroup(roster, group)).find(
    (ids) => intersection(ids, memberIds).length > 0,
  );
  const formatMembers = (ids: string[]) => formatList(getMemberNames(roster, ids));

  function toggleMember(member: Member) {
    const newMemberIds = xor(memberIds, [member.id]);
    if (newMemberIds.length > MAX_GROUP_SIZE)
      showToast('warning', t('groups.tooMany', { max: MAX_GROUP_SIZE }));
    else setMemberIds(newMemberIds);
  }

  function saveGroupAndClose() {
    if (editRoster((current) => saveGroup(current, group))) navigation.goBack();
  }

  function requestDelete() {
    confirmDelete(formatMembers(savedMemberIds), t('groups.deleteMessage'), () => {
      editRoster((current) => deleteGroup(current, groupId));
      navigation.goBack();
    });
  }

  return (
    <MemberPickerSheet
      title={t(`proFeature.${kind}.title`)}
      hasUnsavedChanges={xor(memberIds, savedMemberIds).length > 0}
      header={
        <Text variant="captionStrong" color="onSurfaceVariant" isNumeric>
          {t('groups.pickHint', { min: MIN_GROUP_SIZE, max: MAX_GROUP_SIZE, count: memberIds.length })}
        </Text>
      }
      members={roster.members}
      isChecked={(member) => memberIds.includes(member.id)}
      onToggle={toggleMember}
      footer={
        <>
          {conflictIds && (
            <Callout
              severity="warning"
              message={t('groups.conflict', { names: formatMembers(conflictIds) })}
            />
          )}
          <SaveButtons
            isSaveDisabled={memberIds.length < MIN_GROUP_SIZE}
            onSave={saveGroupAndClose}
            onDelete={savedMemberIds.length > 0 ? requestDelete : undefined}
          />
        </>
      }
    />
  );
}
