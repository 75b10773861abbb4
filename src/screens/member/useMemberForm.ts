import { xor } from 'es-toolkit';
import { useState } from 'react';

import { useNameInput } from '@/components/useNameInput';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { addMembers, createMember, updateMember } from '@/domain/roster/members';
import { omitRecord, pickRecords } from '@/domain/roster/records';
import { DEFAULT_SKILL, type Member, type Roster } from '@/domain/roster/types';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useActions } from '@/store/hooks';

/** The unsaved fields of `member`, or of a new member when it is undefined. */
export function useMemberForm(roster: Roster, member: Member | undefined) {
  const { createIdentity } = useActions();
  const editRoster = useRosterEditor(roster.id);
  const initialSkill = member?.skill ?? DEFAULT_SKILL;
  const initialTagIds = member?.tagIds ?? [];

  const nameInput = useNameInput(member?.name ?? '', {
    maxLength: MAX_NAME_LENGTH,
    otherNames: omitRecord(roster.members, member?.id).map(({ name }) => name),
  });
  const [skill, setSkill] = useState(initialSkill);
  const [selectedTagIds, setSelectedTagIds] = useState(initialTagIds);
  // The selection can hold the id of a new tag that the user did not save.
  const tagIds = pickRecords(roster.tags, selectedTagIds).map(({ id }) => id);

  /** Returns the saved name, or null when the name or a limit refused the save. */
  function saveMember(): string | null {
    const name = nameInput.submitName();
    if (name === null) return null;
    const isSaved = editRoster((current) =>
      member
        ? updateMember(current, member.id, { name, skill, tagIds })
        : addMembers(current, [{ ...createMember(createIdentity(), name), skill, tagIds }]),
    );
    return isSaved ? name : null;
  }

  function resetFields(): void {
    nameInput.clearName();
    setSkill(initialSkill);
    setSelectedTagIds(initialTagIds);
  }

  return {
    nameFieldProps: nameInput.fieldProps,
    skill,
    setSkill,
    tagIds,
    toggleTag: (tagId: string) => setSelectedTagIds((ids) => xor(ids, [tagId])),
    hasChanged: nameInput.hasChanged || skill !== initialSkill || xor(tagIds, initialTagIds).length > 0,
    saveMember,
    resetFields,
  };
}
