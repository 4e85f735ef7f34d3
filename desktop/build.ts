// Builds the Electron app in a folder: tsx build.ts FOLDER MAIN_ENTRY

import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';

const IMAGES = ['icon', 'tray', 'trayTemplate', 'trayTemplate@2x'];
const PUBLIC_FOLDER = '.expo/public';

const [folder, main] = process.argv.slice(2);
if (!folder || !main) throw new Error('Give a folder and its main entry.');
const root = resolve(__dirname, '..');
const dist = resolve(folder, 'dist');
const windowProject = resolve(folder, 'window');

buildSync({
  entryPoints: {
    main: resolve(folder, main),
    preload: join(__dirname, 'electron/preload.ts'),
  },
  outdir: dist,
  bundle: true,
  platform: 'node',
  external: ['electron'],
  tsconfig: join(root, 'tsconfig.json'),
});

for (const name of IMAGES) {
  cpSync(join(root, `assets/images/${name}.png`), join(dist, `${name}.png`));
}

// Expo takes its page template only from inside the project.
cpSync(
  join(root, 'public/index.html'),
  join(windowProject, PUBLIC_FOLDER, 'index.html'),
);
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'],
  {
    cwd: windowProject,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER,
    },
  },
);
