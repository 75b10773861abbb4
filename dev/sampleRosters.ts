import dayjs from 'dayjs';
import { range } from 'es-toolkit';

import { createMember } from '@/domain/roster/members';
import { createRoster } from '@/domain/roster/rosters';
import type { Roster } from '@/domain/roster/types';
import type { KeyValueStorage } from '@/services/types';
import { getRosterKey } from '@/storage/keys';
import { serializeValue } from '@/storage/serialization';

// All names are invented.
const FUTSAL_NAMES = [
  'Sato',
  'Ito',
  'Mira Voss',
  'Omar',
  'Tanaka',
  'Leo Marsh',
  'Yui',
  'Priya',
  'Kenji',
  'Noor',
  'Hana',
  'Diego',
  'Tom',
  'Ali',
];
const JAPANESE_FAMILY_NAMES = '森川 早瀬 佐藤 伊藤 高橋 中村 小林 加藤 吉田 山本 松本 井上 長谷川'.split(' ');
const JAPANESE_GIVEN_NAMES = '葵 蓮 陽菜 湊 結衣 樹 凛 蒼 芽依 悠 澪'.split(' ');
const GIVEN_NAMES =
  'Ava Ben Chloe Dev Elif Finn Grace Hugo Isla Jonas Kira Liam Maya Nico Olivia Pavel Rosa'.split(' ');
const INITIALS = Array.from('ABCDEFGHJKLMNPRSTVW');

const SKILL_CYCLE = [5, 4, 4, 2, 3, 3, 5, 2, 1, 3, 4, 3, 2];

const getCyclicItem = <Item>(items: Item[], index: number) => items[index % items.length];

/** The first tag goes to every fifth member, the second to every sixth, and so on. */
export function createSampleRoster(
  id: string,
  name: string,
  memberNames: string[],
  tagLabels: string[],
): Roster {
  const createdAt = dayjs().subtract(memberNames.length, 'day').toISOString();
  const tags = tagLabels.map((label, tagIndex) => ({ id: `tag-${tagIndex}`, label }));
  const members = memberNames.map((memberName, index) => ({
    ...createMember({ id: `member-${index}`, createdAt }, memberName),
    skill: getCyclicItem(SKILL_CYCLE, index),
    tagIds: tags.filter((_tag, tagIndex) => index % (5 + tagIndex) === tagIndex).map((tag) => tag.id),
  }));
  return { ...createRoster({ id, createdAt }, name, 'teams'), members, tags };
}

export function createSampleRosters(): Roster[] {
  const classNames = range(34).map(
    (index) => `${getCyclicItem(JAPANESE_FAMILY_NAMES, index)} ${getCyclicItem(JAPANESE_GIVEN_NAMES, index)}`,
  );
  const sportsDayNames = range(120).map(
    (index) => `${getCyclicItem(GIVEN_NAMES, index)} ${getCyclicItem(INITIALS, index)}`,
  );
  const fourPerTeam = { splitMode: 'perTeam', splitValue: 4 } as const;
  return [
    createSampleRoster('sample-futsal', 'Tuesday Futsal', FUTSAL_NAMES, ['GK', 'New']),
    { ...createSampleRoster('sample-class', '5年2組', classNames, ['リーダー']), ...fourPerTeam },
    { ...createSampleRoster('sample-sports-day', 'Sports Day', sportsDayNames, ['Captain']), ...fourPerTeam },
  ];
}

/** Writes each sample roster that `storage` lacks, so that edits to the others survive. */
export async function storeSampleRosters(storage: KeyValueStorage): Promise<void> {
  for (const roster of createSampleRosters()) {
    const key = getRosterKey(roster.id);
    if ((await storage.getItem(key)) === null) await storage.setItem(key, serializeValue(roster));
  }
}
