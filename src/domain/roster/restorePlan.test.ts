import { buildRoster } from '../../../test/builders';
import { createRestorePlan, resolveRestorePlan } from './restorePlan';

const buildNamedRoster = (id, name) => buildRoster([], { id, name });
const futsal = buildNamedRoster('futsal', 'Futsal');

function resolveIdsAndNames(plan, existingRosters) {
  return resolveRestorePlan(plan, existingRosters, () => 'new-id').map(({ id, name }) => [id, name]);
}

test('the default plan adds missing rosters and keeps existing ones', () => {
  const plan = createRestorePlan([futsal, buildNamedRoster('chess', 'Chess')], ['futsal']);

  expect(resolveIdsAndNames(plan, [futsal])).toEqual([['chess', 'Chess']]);
});

test('replace keeps the id and the name', () => {
  expect(resolveIdsAndNames([{ roster: futsal, choice: 'replace' }], [futsal])).toEqual([
    ['futsal', 'Futsal'],
  ]);
});

test('keepBoth gives a new id and the first unused number', () => {
  const existingRosters = [futsal, buildNamedRoster('copy', 'FUTSAL (2)')];

  expect(resolveIdsAndNames([{ roster: futsal, choice: 'keepBoth' }], existingRosters)).toEqual([
    ['new-id', 'Futsal (3)'],
  ]);
});

test('two restored rosters with one name get distinct names', () => {
  const plan = createRestorePlan([futsal, buildNamedRoster('other', 'Futsal')], []);

  expect(resolveIdsAndNames(plan, [])).toEqual([
    ['futsal', 'Futsal'],
    ['other', 'Futsal (2)'],
  ]);
});

test('a numbered name is shortened to 30 code points', () => {
  const roster = buildNamedRoster('long', '𠮷'.repeat(30));

  expect(resolveIdsAndNames([{ roster, choice: 'keepBoth' }], [roster])).toEqual([
    ['new-id', '𠮷'.repeat(26) + ' (2)'],
  ]);
});
