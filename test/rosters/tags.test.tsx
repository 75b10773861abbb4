import { screen } from '@testing-library/react-native';

import { buildMember, buildRoster } from '../builders';
import { renderApp } from '../renderApp';
import { GK_TAG, renderRoster } from '../scenarios';
import { getAlertTexts, getButton, getButtonHint, getHeading, getHeadingTexts } from '../screenQueries';
import { enterText, pressButton, pressButtons, pressCheckbox } from '../userActions';

const TAGGED_ROSTER = buildRoster([buildMember('Sato', { tagIds: ['gk'] }), buildMember('Ito')], {
  tags: [GK_TAG],
  splitOptions: { avoidRecent: false, spreadTagIds: ['gk'] },
});

async function renderManageTags(rosters = [TAGGED_ROSTER]) {
  await renderApp({ rosters });
  await pressButtons('Settings', 'Manage tags');
}

describe('the member sheet', () => {
  test.each([
    ['gives a member an existing tag', 'Edit Ito', 'Skill 3, GK'],
    ['removes a tag from a member', 'Edit Sato', 'Skill 3'],
  ])('%s', async (_title, rowName, expectedHint) => {
    await renderRoster(TAGGED_ROSTER);
    await pressButton(rowName);
    await pressCheckbox('GK');

    await pressButton('Save');

    expect(getButtonHint(rowName)).toBe(expectedHint);
  });

  test('gives a new tag to the member being typed', async () => {
    await renderRoster(TAGGED_ROSTER);
    await pressButton('Add');
    await enterText('Name', 'Mori');
    await pressButton('New tag');
    await enterText('Tag name', 'Leader');

    await pressButtons('Save', 'Save');

    expect(getButtonHint('Edit Mori')).toBe('Skill 3, Leader');
  });

  test('has nothing to discard after a new tag is cancelled', async () => {
    await renderRoster(TAGGED_ROSTER);
    await pressButtons('Edit Ito', 'New tag', 'Close');

    await pressButton('Close');

    expect(getHeadingTexts()).toEqual(['Futsal']);
  });
});

describe('Manage tags', () => {
  test('asks for a roster first when there is none', async () => {
    await renderManageTags([]);

    expect(getHeading('No rosters yet')).toBeOnTheScreen();
  });

  test('counts the members that have each tag', async () => {
    await renderManageTags();

    expect(getButtonHint('GK')).toBe('1 member');
  });

  test('adds a tag that another roster has too', async () => {
    await renderManageTags([TAGGED_ROSTER, buildRoster([], { id: 'class', name: 'Class' })]);
    await pressButton('New tag in Class');
    await enterText('Tag name', 'GK');

    await pressButton('Save');

    expect(screen.getAllByRole('button', { name: 'GK' })).toHaveLength(2);
  });

  test('keeps the order of its rosters after an edit', async () => {
    await renderManageTags([TAGGED_ROSTER, buildRoster([], { id: 'class', name: 'Class' })]);
    await pressButton('New tag in Futsal');
    await enterText('Tag name', 'Leader');

    await pressButton('Save');

    expect(getHeadingTexts()).toEqual(['Manage tags', 'Class', 'Futsal']);
  });

  test.each([
    ['an empty', '', 'Enter a name.'],
    ['a 16-character', 'x'.repeat(16), 'Use 15 characters or fewer.'],
    ['a duplicate', 'gk', 'That name is already in use.'],
  ])('refuses %s name and keeps the typed text', async (_kind, text, expectedError) => {
    await renderManageTags();
    await pressButton('New tag in Futsal');
    await enterText('Tag name', text);

    await pressButton('Save');

    expect(getAlertTexts()).toEqual([expectedError]);
    expect(screen.getByLabelText('Tag name')).toHaveProp('value', text);
  });

  test('renames a tag on its members', async () => {
    await renderManageTags();
    await pressButton('GK');
    await enterText('Tag name', 'Keeper');

    await pressButton('Save');

    await pressButtons('Back', 'Back', 'Futsal');
    expect(getButtonHint('Edit Sato')).toBe('Skill 3, Keeper');
  });

  test('removes a deleted tag from its members', async () => {
    await renderManageTags();

    await pressButtons('GK', 'Delete', 'Delete');

    await pressButtons('Back', 'Back', 'Futsal');
    expect(getButtonHint('Edit Sato')).toBe('Skill 3');
  });

  test('leaves no pro rule behind when the only tag to spread is deleted', async () => {
    await renderManageTags();

    await pressButtons('GK', 'Delete', 'Delete');

    await pressButtons('Back', 'Back', 'Futsal', 'Split teams');
    expect(screen.queryByText(/^Your pro rules are saved/)).not.toBeOnTheScreen();
  });
});

test('a member row shows three tags and counts the rest', async () => {
  const tags = ['GK', 'Leader', 'New', 'Tall', 'Left'].map((label) => ({ id: label, label }));
  const member = buildMember('Sato', { tagIds: tags.map((tag) => tag.id) });

  await renderRoster(buildRoster([member], { tags }));

  expect(getButton('Edit Sato')).toHaveTextContent('SatoGKLeaderNew+2');
});
