// Usage: npm run screenshots [-- <regular expression for scene names>]
import { availableParallelism } from 'node:os';

import { limitAsync } from 'es-toolkit';
import type { Browser } from 'playwright-core';

import { DEFAULT_ENTITLEMENT } from '@/domain/entitlement';
import { DEFAULT_SETTINGS, type Language, LANGUAGES } from '@/domain/settings';
import { ENTITLEMENT_KEY, getRosterKey, SETTINGS_KEY } from '@/storage/keys';
import { serializeValue } from '@/storage/serialization';

import { launchChromium } from '../../scripts/launchChromium';
import { type AppPage, createAppPage, PHONE_VIEWPORT } from '../appPage';
import { startDevServer } from '../devServer';
import { ROSTER_SCENES } from './rosterScenes';
import type { Scene } from './scene';
import { SCENE_TIME } from './sceneData';
import { SETTINGS_SCENES } from './settingsScenes';
import { SPLIT_SCENES } from './splitScenes';

const OUTPUT_DIRECTORY = 'build/screenshots';
const BUSY_STATE_WAIT_MS = 500;
const LAYOUT_WAIT_MS = 250;

/** Drops timers of 2 s and longer, so that a toast stays for all the captures of its scene. */
const KEEP_TOASTS_SCRIPT = `{
  const startTimer = window.setTimeout;
  window.setTimeout = (callback, delayMs) => (delayMs >= 2000 ? 0 : startTimer(callback, delayMs));
}`;

const DEVICES = {
  phone: { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

function getStoredValues({
  rosters = [],
  settings,
  entitlement,
  hasUnreadableRoster,
}: Scene): Record<string, string> {
  return {
    ...Object.fromEntries(rosters.map((roster) => [getRosterKey(roster.id), serializeValue(roster)])),
    ...(hasUnreadableRoster && { [getRosterKey('unreadable')]: '{' }),
    [SETTINGS_KEY]: serializeValue({ ...DEFAULT_SETTINGS, ...settings }),
    [ENTITLEMENT_KEY]: serializeValue(entitlement ?? DEFAULT_ENTITLEMENT),
  };
}

async function emulateDevice(
  { page, devTools }: AppPage,
  { viewport, insets }: typeof DEVICES.phone,
): Promise<void> {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

async function openScene(app: AppPage, scene: Scene): Promise<void> {
  await emulateDevice(app, DEVICES.phone);
  await app.page.clock.setSystemTime(SCENE_TIME.toDate());
  await app.page.addInitScript(
    ({ storedValues, snapshotText }) => {
      Object.assign(localStorage, storedValues);
      if (snapshotText) sessionStorage.setItem('snapshot', snapshotText);
    },
    { storedValues: getStoredValues(scene), snapshotText: scene.snapshotText },
  );
  await app.page.goto(`/?${scene.query ?? ''}`);
  await app.getControl('heading', 'EvenSides').waitFor();
  await app.page.evaluate(KEEP_TOASTS_SCRIPT);
  for (const runStep of scene.steps ?? []) await runStep(app);
}

async function saveScreenshots(app: AppPage, sceneName: string, language: Language): Promise<void> {
  const { page } = app;
  await page.waitForTimeout(BUSY_STATE_WAIT_MS);
  await page.mouse.move(-1, -1);
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    await emulateDevice(app, device);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_WAIT_MS);
      const path = `${OUTPUT_DIRECTORY}/${deviceName}-${language}-${colorScheme}/${sceneName}.png`;
      await page.screenshot({ path, animations: 'disabled' });
    }
  }
}

async function captureScene(
  browser: Browser,
  baseURL: string,
  [name, scene]: [string, Scene],
  language: Language,
) {
  const app = await createAppPage(browser, language, { baseURL, reducedMotion: 'reduce' });
  try {
    await openScene(app, scene);
    if (scene.savesSharedImage) {
      const image = await app.downloadSharedFile(app.t('share.image'));
      await image.saveAs(`${OUTPUT_DIRECTORY}/shared-${language}/${name}.png`);
    } else {
      await saveScreenshots(app, name, language);
    }
  } catch (error) {
    console.error(`Scene ${name} failed in language ${language}:`, error);
    process.exitCode = 1;
  } finally {
    await app.page.context().close();
  }
}

async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const allScenes = Object.entries({ ...ROSTER_SCENES, ...SPLIT_SCENES, ...SETTINGS_SCENES });
  const scenes = allScenes.filter(([name]) => namePattern.test(name));
  const [{ url, stopServer }, browser] = await Promise.all([
    startDevServer(['--no-dev', '--minify']),
    launchChromium(),
  ]);
  const captureLimited = limitAsync(captureScene, availableParallelism());
  await Promise.all(
    scenes.flatMap((scene) => LANGUAGES.map((language) => captureLimited(browser, url, scene, language))),
  );
  stopServer();
  await browser.close();
  console.log(`Captured ${scenes.length} scenes in ${OUTPUT_DIRECTORY}`);
}

void captureScreenshots(new RegExp(process.argv.at(2) ?? ''));
