import { flattenObject, mapValues, omitBy } from 'es-toolkit';

import { en } from './en';
import { ja } from './ja';

function getPlaceholdersByKey(translation) {
  const textByKey = omitBy(flattenObject(translation), (_text, key) => key.endsWith('_one'));
  return mapValues(textByKey, (text) => (text.match(/{{.+?}}/g) ?? []).sort());
}

test('each Japanese string has the placeholders of its English string', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});
