import path from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumPath } from '../chromium';
import { KETTLE, mark, SMALL_KETTLE, tile, WHITE } from './drawing';

const FOLDER = path.join(__dirname, '../../assets/images');

const badge = tile(22) + mark(SMALL_KETTLE, WHITE, 0.82);
const menuBar = mark(SMALL_KETTLE, 'black', 1);

const IMAGES: [name: string, pixels: number, drawing: string][] = [
  ['icon', 1024, tile(0) + mark(KETTLE, WHITE, 0.8)],
  // Android may crop all but a circle 61% as wide as the image.
  ['adaptive-icon', 1024, mark(KETTLE, WHITE, 0.54)],
  ['splash-icon', 1024, tile(50) + mark(KETTLE, WHITE, 0.72)],
  ['favicon', 48, badge],
  ['notification-icon', 96, mark(SMALL_KETTLE, WHITE, 0.96)],
  ['trayTemplate', 16, menuBar],
  ['trayTemplate@2x', 32, menuBar],
  ['tray', 32, badge],
];

async function render() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const [name, pixels, drawing] of IMAGES) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(
        `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${drawing}</svg>`,
      );
      await page.screenshot({
        path: path.join(FOLDER, `${name}.png`),
        // The App Store refuses an icon with an alpha channel.
        omitBackground: name !== 'icon',
      });
    }
  } finally {
    await browser.close();
  }
}

void render();
