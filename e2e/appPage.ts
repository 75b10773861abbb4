import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { Language } from '@/domain/settings';
import { createI18n } from '@/i18n/createI18n';

/** The first page load waits for Metro to build the bundle. */
const NAVIGATION_TIMEOUT_MS = 600_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

type Role = Parameters<Page['getByRole']>[0];

export type AppPage = Awaited<ReturnType<typeof createAppPage>>;

/** Opens a blank phone-sized page with its own storage, and returns it with helpers that drive the app. */
export async function createAppPage(browser: Browser, language: Language, options: BrowserContextOptions) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale: language,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  const page = await context.newPage();
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

  const getControl = (role: Role, name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).first();
  const pressControl = (role: Role, name: string | RegExp) => getControl(role, name).click();
  const pressButton = (name: string | RegExp) => pressControl('button', name);

  async function swipeRowLeft(name: string): Promise<void> {
    const row = getControl('button', name);
    await row.dragTo(row, {
      sourcePosition: { x: 250, y: 30 },
      targetPosition: { x: 60, y: 30 },
      steps: 10,
      force: true,
    });
  }

  async function downloadSharedFile(buttonName: string) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(buttonName)]);
    return download;
  }

  async function pickFile(buttonName: string, text: string): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(buttonName)]);
    await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }

  return {
    page,
    devTools: await context.newCDPSession(page),
    t: createI18n(language).t,
    getControl,
    pressControl,
    pressButton,
    enterText: (label: string, text: string) => getControl('textbox', label).fill(text),
    swipeRowLeft,
    downloadSharedFile,
    pickFile,
  };
}
