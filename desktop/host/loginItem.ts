import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { LoginItem } from './shell';

export interface Launcher {
  id: string;
  name: string;
  command: string[];
}

const fileItem = (path: string, lines: string[]): LoginItem => ({
  isOn: () => existsSync(path),
  set(on) {
    if (!on) return rmSync(path, { force: true });
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, `${lines.join('\n')}\n`);
  },
});

const plistString = (text: string) =>
  `<string>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')}</string>`;

/** Electron's own login item takes no arguments on macOS, so it would open a bare Electron. */
export const launchAgent = (home: string, { id, command }: Launcher) =>
  fileItem(join(home, 'Library/LaunchAgents', `${id}.plist`), [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<plist version="1.0"><dict>',
    `<key>Label</key>${plistString(id)}`,
    `<key>ProgramArguments</key><array>${command.map(plistString).join('')}</array>`,
    '<key>ProcessType</key><string>Interactive</string>',
    '<key>RunAtLoad</key><true/>',
    '</dict></plist>',
  ]);

/** A desktop entry is unescaped twice: as a string, then as a command line. */
const execArgument = (text: string) =>
  `"${text.replace(/["`$\\]/g, '\\$&')}"`
    .replaceAll('\\', '\\\\')
    .replaceAll('%', '%%');

/** Electron has no login item on Linux. */
export const autostartEntry = (
  configHome: string,
  { id, name, command }: Launcher,
) =>
  fileItem(join(configHome, 'autostart', `${id}.desktop`), [
    '[Desktop Entry]',
    'Type=Application',
    `Name=${name}`,
    `Exec=${command.map(execArgument).join(' ')}`,
  ]);
