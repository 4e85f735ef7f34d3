import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

/** The CHROMIUM variable, else `chromium` on PATH, else Playwright's own download. */
export function chromiumPath(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, 'chromium'))
    .find((file) => existsSync(file));
  return process.env.CHROMIUM || onPath || chromium.executablePath();
}
