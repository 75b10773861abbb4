import { setDatabaseSize } from './withAsyncStorageSize';

test('adds the database size property', () => {
  expect(setDatabaseSize([])).toEqual([
    { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '160' },
  ]);
});

test('replaces the database size of an earlier prebuild', () => {
  const properties = setDatabaseSize([{ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' }]);

  expect(properties).toEqual([{ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '160' }]);
});

test('keeps other Gradle properties', () => {
  const properties = setDatabaseSize([{ type: 'property', key: 'hermesEnabled', value: 'true' }]);

  expect(properties).toContainEqual({ type: 'property', key: 'hermesEnabled', value: 'true' });
});
