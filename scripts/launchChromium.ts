import { execFileSync } from 'node:child_process';

import { type Browser, chromium } from 'playwright-core';

function findChromiumPath(): string {
  const configuredPath: unknown = process.env.CHROMIUM_PATH;
  if (typeof configuredPath === 'string') return configuredPath;
  return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

/** Launches the browser at `CHROMIUM_PATH`, or else `chromium` on the `PATH`. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath() });
}
