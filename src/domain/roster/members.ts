import { omitRecord, pickRecords } from './records';
import { removeDanglingReferences } from './references';
import { DEFAULT_SKILL, type Member, type RecordIdentity, type Roster } from './types';

export type MemberChanges = Partial<Omit<Member, keyof RecordIdentity>>;

export function createMember(identity: RecordIdentity, name: string): Member {
  return { ...identity, name, skill: DEFAULT_SKILL, present: true, tagIds: [] };
}

export function addMembers(roster: Roster, members: Member[]): Roster {
  return { ...roster, members: [...roster.members, ...members] };
}

export function updateMember(roster: Roster, memberId: string, changes: MemberChanges): Roster {
  return {
    ...roster,
    members: roster.members.map((member) => (member.id === memberId ? { ...member, ...changes } : member)),
  };
}

export function deleteMember(roster: Roster, memberId: string): Roster {
  return removeDanglingReferences({ ...roster, members: omitRecord(roster.members, memberId) });
}

/** An unchanged member keeps its identity, so that its row does not re-render. */
export function setAttendance(roster: Roster, isPresent: (memberId: string) => boolean): Roster {
  const members = roster.members.map((member) => {
    const present = isPresent(member.id);
    return present === member.present ? member : { ...member, present };
  });
  return { ...roster, members };
}

export function getPresentMembers(roster: Roster): Member[] {
  return roster.members.filter((member) => member.present);
}

/** Returns the names of the given members, in roster order. */
export function getMemberNames(roster: Roster, memberIds: string[]): string[] {
  return pickRecords(roster.members, memberIds).map((member) => member.name);
}
