import { Menu, Tray, type MenuItemConstructorOptions } from 'electron';
import type { MenuItem, Shell } from '../host/shell';
import { appFile } from './files';

const optionsFor = (item: MenuItem): MenuItemConstructorOptions => ({
  // A lone ampersand marks a shortcut key, and would vanish from "A&E".
  label: item.label.replaceAll('&', '&&'),
  type: item.checked === undefined ? 'normal' : 'checkbox',
  checked: item.checked ?? false,
  enabled: item.run !== undefined,
  click: () => item.run?.(),
});

export function createTray(onClick: () => void): Shell['tray'] {
  const isMac = process.platform === 'darwin';
  // macOS tints an image whose name ends in "Template" to suit the menu bar.
  const tray = new Tray(appFile(`dist/${isMac ? 'trayTemplate' : 'tray'}.png`));
  if (!isMac) tray.on('click', onClick);

  return {
    setTitle: isMac
      ? (text) => tray.setTitle(text, { fontType: 'monospacedDigit' })
      : undefined,
    setTooltip: (text) => tray.setToolTip(text),
    setMenu(groups) {
      const items = groups.flatMap((group): MenuItemConstructorOptions[] => [
        { type: 'separator' },
        ...group.map(optionsFor),
      ]);
      tray.setContextMenu(Menu.buildFromTemplate(items.slice(1)));
    },
  };
}
