import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { NewTagChip } from '@/components/NewTagChip';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { type MemberChanges, updateMember } from '@/domain/roster/members';
import type { Member } from '@/domain/roster/types';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useSelector } from '@/store/hooks';
import { selectRoster } from '@/store/selectors';
import { layout } from '@/theme/metrics';

import { MemberList } from './MemberList';
import { SkillRow } from './SkillRow';

const EDITED_FIELDS = ['skill', 'tags'] as const;

type Props = { rosterId: string; topBar: ReactNode; query: string; onDone: () => void };

/** Sets skill, or one tag, with one tap for each member. */
export function RateMode({ rosterId, topBar, query, onDone }: Props) {
  const { t } = useTranslation();
  const editRoster = useRosterEditor(rosterId);
  const tags = useSelector((state) => selectRoster(state, rosterId).tags);
  const [editedField, setEditedField] = useState<(typeof EDITED_FIELDS)[number]>('skill');
  const [tagSelection, setTagSelection] = useState<{ tagId?: string; newTagId?: string }>({});
  const findTag = (tagId: string | undefined) => tags.find(({ id }) => id === tagId);
  // `newTagId` names a tag only once the user has saved that tag.
  const selectedTag = findTag(tagSelection.newTagId) ?? findTag(tagSelection.tagId) ?? tags.at(0);

  function renderMember(member: Member) {
    const saveChanges = (changes: MemberChanges) =>
      editRoster((roster) => updateMember(roster, member.id, changes));
    if (editedField === 'skill')
      return <SkillRow member={member} onChange={(skill) => saveChanges({ skill })} />;
    if (!selectedTag) return <ListRow title={member.name} titleColor="onSurfaceVariant" />;
    return (
      <CheckRow
        label={member.name}
        isChecked={member.tagIds.includes(selectedTag.id)}
        onToggle={() => saveChanges({ tagIds: xor(member.tagIds, [selectedTag.id]) })}
      />
    );
  }

  const tagHint = selectedTag ? t('roster.tagHint') : t('roster.noTagHint');
  const listHeader = (
    <>
      <SegmentedControl
        label={t('roster.bulkEditLabel')}
        values={EDITED_FIELDS}
        selectedValue={editedField}
        getLabel={(field) => t(`${field}.label`)}
        onSelect={setEditedField}
      />
      {editedField === 'tags' && (
        <View style={layout.wrappingRow}>
          {tags.map((tag) => (
            <Chip
              key={tag.id}
              role="radio"
              label={tag.label}
              isSelected={tag === selectedTag}
              onPress={() => setTagSelection({ tagId: tag.id })}
            />
          ))}
          <NewTagChip
            rosterId={rosterId}
            onOpen={(newTagId) => setTagSelection({ tagId: selectedTag?.id, newTagId })}
          />
        </View>
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {editedField === 'skill' ? t('roster.skillHint') : tagHint}
      </Text>
    </>
  );

  return (
    <Screen
      avoidsKeyboard
      header={topBar}
      footer={<Button variant="primary" icon="check" label={t('common.done')} onPress={onDone} />}
    >
      <MemberList rosterId={rosterId} query={query} header={listHeader} renderMember={renderMember} />
    </Screen>
  );
}
