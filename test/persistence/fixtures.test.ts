import { readFileSync } from 'node:fs';
import path from 'node:path';

import { omit } from 'es-toolkit';

import { parseBackup } from '@/storage/backup';

import { startStore } from './storeHelpers';

// The keys are literals, because they are as frozen as the values.

const readFixture = (name) => readFileSync(path.join(__dirname, '../fixtures/v1', name), 'utf8');

afterEach(() => jest.useRealTimers());

test.each(['plain-roster.json', 'full-roster.json'])(
  'the version 1 %s loads with every field',
  async (name) => {
    const text = readFixture(name);
    const expectedRoster = omit(JSON.parse(text), ['schemaVersion']);

    const { store } = await startStore({ textByKey: { [`evensides:roster:${expectedRoster.id}`]: text } });

    expect(store.getState().rosters).toMatchObject([expectedRoster]);
  },
);

test('the version 1 settings load with every field', async () => {
  const { store } = await startStore({ textByKey: { 'evensides:settings': readFixture('settings.json') } });

  expect(store.getState().settings).toMatchObject({
    showSkillOnResult: true,
    defaultSplitMode: 'perTeam',
    theme: 'dark',
    language: 'ja',
    hasRequestedTracking: true,
  });
});

test('the version 1 entitlement loads with every field', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T12:00:00.000Z') });

  const { store } = await startStore({
    textByKey: { 'evensides:entitlement': readFixture('entitlement.json') },
  });

  expect(store.getState().entitlement).toMatchObject({
    proUntil: '2027-01-13T10:00:00.000Z',
    purchasedPro: true,
  });
});

test('the version 1 backup loads with every field', () => {
  const text = readFixture('backup.json');

  expect(parseBackup(text).backup).toMatchObject({
    exportedAt: '2027-01-12T10:30:00.000Z',
    rosters: JSON.parse(text).rosters,
  });
});
