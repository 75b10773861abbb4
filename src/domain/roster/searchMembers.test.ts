import { buildMember } from '../../../test/builders';
import { searchMembers } from './searchMembers';

const members = ['Sato Ken', 'José', 'サトウ', '佐藤 健'].map((name) => buildMember(name));

test.each([
  ['ignores case', 'KEN', ['Sato Ken']],
  ['ignores width', 'ｓａｔｏ', ['Sato Ken']],
  ['ignores accents', 'jose', ['José']],
  ['ignores spaces', '佐藤健', ['佐藤 健']],
  ['ignores the kana script', 'さと', ['サトウ']],
  ['takes punctuation literally', '.*', []],
  ['matches everyone for a blank query', ' ', ['Sato Ken', 'José', 'サトウ', '佐藤 健']],
])('search %s', (_rule, query, expectedNames) => {
  expect(searchMembers(members, query).map((member) => member.name)).toEqual(expectedNames);
});
