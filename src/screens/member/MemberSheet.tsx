import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { NewTagChip } from '@/components/NewTagChip';
import { SaveButtons } from '@/components/SaveButtons';
import { Sheet, SheetBody } from '@/components/Sheet';
import { SkillControl } from '@/components/SkillControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { deleteMember } from '@/domain/roster/members';
import type { Member } from '@/domain/roster/types';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import type { RouteProps } from '@/navigation/routes';
import { useRoster } from '@/store/hooks';
import { layout } from '@/theme/metrics';

import { useMemberForm } from './useMemberForm';

export function MemberSheet({ navigation, route }: RouteProps<'MemberSheet'>) {
  const { rosterId, memberId } = route.params;
  const { t } = useTranslation();
  const roster = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const confirmDelete = useDeleteConfirmation();
  const member = roster.members.find(({ id }) => id === memberId);
  const form = useMemberForm(roster, member);
  const nameInputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function saveMemberAndClose() {
    if (form.saveMember() !== null) navigation.goBack();
  }

  function saveMemberAndReset() {
    const name = form.saveMember();
    if (name === null) return;
    showToast('success', t('member.added', { name }));
    form.resetFields();
    nameInputRef.current?.focus();
  }

  function requestDelete({ id, name }: Member) {
    confirmDelete(name, t('member.deleteMessage'), () => {
      editRoster((current) => deleteMember(current, id));
      navigation.goBack();
    });
  }

  const footer = member ? (
    <SaveButtons onSave={saveMemberAndClose} onDelete={() => requestDelete(member)} />
  ) : (
    <ButtonRow>
      <Button variant="tonal" label={t('member.addNext')} onPress={saveMemberAndReset} style={layout.fill} />
      <Button variant="primary" label={t('common.save')} onPress={saveMemberAndClose} style={layout.fill} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={member ? t('member.editTitle') : t('member.addTitle')}
      hasUnsavedChanges={form.hasChanged}
      footer={footer}
    >
      <SheetBody>
        <Field label={t('member.name')}>
          <TextField
            ref={nameInputRef}
            label={t('member.name')}
            autoFocus={!member}
            onSubmitEditing={saveMemberAndClose}
            {...form.nameFieldProps}
          />
        </Field>
        <Field label={t('skill.label')}>
          <SkillControl label={t('skill.label')} skill={form.skill} onChange={form.setSkill} />
          <View style={styles.scale}>
            <Text variant="caption" color="onSurfaceVariant">
              {t('skill.lowest')}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t('skill.highest')}
            </Text>
          </View>
        </Field>
        <Field label={t('tags.label')}>
          <View style={layout.wrappingRow}>
            {roster.tags.map((tag) => (
              <Chip
                key={tag.id}
                role="checkbox"
                label={tag.label}
                isSelected={form.tagIds.includes(tag.id)}
                onPress={() => form.toggleTag(tag.id)}
              />
            ))}
            <NewTagChip rosterId={rosterId} onOpen={form.toggleTag} />
          </View>
        </Field>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ scale: { flexDirection: 'row', justifyContent: 'space-between' } });
