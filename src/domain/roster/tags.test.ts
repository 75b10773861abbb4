import { buildMember, buildRoster } from '../../../test/builders';
import { countTaggedMembers, deleteTag, saveTag } from './tags';

const roster = buildRoster(
  [buildMember('Sato', { tagIds: ['gk', 'new'] }), buildMember('Ito', { tagIds: ['gk'], present: false })],
  {
    tags: [
      { id: 'gk', label: 'GK' },
      { id: 'new', label: 'New' },
    ],
    splitOptions: { avoidRecent: false, spreadTagIds: ['gk', 'new'] },
  },
);

test('renaming a tag keeps its index', () => {
  expect(saveTag(roster, { id: 'gk', label: 'Keeper' }).tags.map((tag) => tag.label)).toEqual([
    'Keeper',
    'New',
  ]);
});

test('deleting a tag removes it from members', () => {
  expect(deleteTag(roster, 'gk').members.map((member) => member.tagIds)).toEqual([['new'], []]);
});

test('deleting a tag removes it from the tags to spread', () => {
  expect(deleteTag(roster, 'gk').splitOptions.spreadTagIds).toEqual(['new']);
});

test('the member count of a tag includes absent members', () => {
  expect(countTaggedMembers(roster, 'gk')).toBe(2);
});
