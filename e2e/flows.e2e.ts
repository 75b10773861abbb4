import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../scripts/launchChromium';
import { type AppPage, createAppPage } from './appPage';
import { type DevServer, startDevServer } from './devServer';

const NAMES = 'Sato,Ito,Mira Voss,Omar,森川 葵,Leo,早瀬 蓮,Priya,Kenji,Noor,はな,Diego,Tom,Ali'.split(',');
const PNG_WIDTH_OFFSET = 16;

let devServer: DevServer;
let browser: Browser;
let app: AppPage;

before(async () => {
  [devServer, browser] = await Promise.all([startDevServer(), launchChromium()]);
});

beforeEach(async () => {
  app = await createAppPage(browser, 'en', { baseURL: devServer.url });
});

afterEach(async () => {
  const pageErrors = await app.page.pageErrors();
  await app.page.context().close();
  assert.deepEqual(pageErrors, []);
});

after(async () => {
  devServer.stopServer();
  await browser.close();
});

const formatNumberedList = (names: string[]) =>
  names.map((name, index) => `${index + 1}. ${name}`).join('\n');

async function getSharedText(): Promise<string> {
  const readAlert = async () => {
    const alert = await app.page.waitForEvent('dialog');
    await alert.dismiss();
    return alert.message();
  };
  const [text] = await Promise.all([readAlert(), app.pressButton('Share text')]);
  return text;
}

const parseSharedTeams = (text: string) =>
  text.split('\n').map((line) => line.replace(/^【Team .】/, '').split(', '));

void test('a new user pastes names, splits, shares, and finds everything after a reload', async () => {
  await app.page.goto('/');
  await app.pressButton('Create your first roster');
  await app.enterText('Roster name', 'Tuesday Futsal');
  await app.pressButton('Create');
  await app.pressButton('Paste names');
  await app.enterText('List of names', formatNumberedList(NAMES));
  await app.pressButton('Add 14');
  await app.pressButton('Rate');
  for (const rating of ['Sato: 5', '森川 葵: 4', 'Tom: 1']) await app.pressControl('radio', rating);
  await app.pressButton('Done');
  for (const name of ['Omar', 'Kenji']) await app.pressControl('checkbox', `${name} is here`);
  for (const name of ['Split teams', 'More', 'Split']) await app.pressButton(name);
  const firstTeams = parseSharedTeams(await getSharedText());
  await app.pressButton('Redo');
  const secondTeams = parseSharedTeams(await getSharedText());

  assert.notDeepEqual(secondTeams, firstTeams);
  assert.deepEqual(
    secondTeams.map((team) => team.length),
    [4, 4, 4],
  );
  assert.deepEqual(
    NAMES.filter((name) => !secondTeams.flat().includes(name)),
    ['Omar', 'Kenji'],
  );

  await app.page.reload();
  await app.pressButton('Tuesday Futsal');
  assert.equal(await app.page.getByText('Present:').innerText(), 'Present: 12 / 14');
  await app.pressButton('Rate');
  assert.equal(await app.getControl('radio', '森川 葵: 4').isChecked(), true);
});

void test('a regular week takes 9 taps from the home screen to a confirmed split and its image', async () => {
  await app.page.goto('/?samples');
  const signUpList = formatNumberedList(['Sato (GK)', 'Ito', 'Yui', 'Noor', 'Hana', 'Diego', 'Tom', 'Zoe']);
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), `Futsal 19:00\n${signUpList}`);

  await app.pressButton('Tuesday Futsal');
  await app.pressButton('Paste names');
  await app.pressButton('Paste from clipboard');
  await app.pressControl('switch', 'Only these people are here today');
  await app.pressButton('Add 1 and take attendance');
  await app.pressButton('Split teams');
  await app.pressButton('Split');
  await app.pressButton('Confirm');
  const image = await app.downloadSharedFile('Share image');

  assert.equal((await readFile(await image.path())).readUInt32BE(PNG_WIDTH_OFFSET), 1080);
  assert.equal(await app.page.getByText('8 people · 2 teams').isVisible(), true);
  assert.equal(await app.getControl('button', 'Confirmed').isVisible(), true);
});

void test('a late regular joins a team in 3 taps', async () => {
  await app.page.goto('/?samples');
  await app.pressButton('Tuesday Futsal');
  await app.pressControl('checkbox', 'Ali is here');
  for (const name of ['Split teams', 'Split']) await app.pressButton(name);

  await app.pressButton('Who is here');
  await app.pressControl('checkbox', 'Ali');
  await app.pressButton('Done');

  assert.match(await app.page.getByRole('alert').innerText(), /^Ali joins Team [AB]\.$/);
});

void test('swiping a roster reveals Delete', async () => {
  await app.page.goto('/?samples');

  await app.swipeRowLeft('Sports Day');
  await app.pressButton('Delete');

  assert.equal(await app.page.getByRole('heading').innerText(), 'Delete “Sports Day”?');
});

void test('an exported backup restores after all data is deleted', async () => {
  await app.page.goto('/?samples');
  for (const name of ['Settings', 'Backup and restore', 'Export a backup']) await app.pressButton(name);
  const backupFile = await app.downloadSharedFile('Export');
  for (const name of ['Back', 'Delete all data', 'Delete all', 'Settings']) await app.pressButton(name);

  await app.pressButton('Backup and restore');
  await app.pickFile('Restore from a file', await readFile(await backupFile.path(), 'utf8'));
  for (const name of ['Restore 3 rosters', 'Back', 'Back', 'Sports Day']) await app.pressButton(name);

  assert.equal(await app.page.getByText('Present:').innerText(), 'Present: 120 / 120');
});
