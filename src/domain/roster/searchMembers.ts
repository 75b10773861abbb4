import { deburr } from 'es-toolkit';

import { getNameKey } from '@/domain/names/normalizeName';

import type { Member } from './types';

const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

function getSearchKey(text: string): string {
  return deburr(getNameKey(text))
    .replaceAll(' ', '')
    .replace(KATAKANA_PATTERN, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Matches any part of a name, ignoring case, width, accents, spaces and the kana script. */
export function searchMembers(members: Member[], query: string): Member[] {
  const queryKey = getSearchKey(query);
  return queryKey === '' ? members : members.filter((member) => getSearchKey(member.name).includes(queryKey));
}
