import { execSync } from 'node:child_process';
import { resolve } from 'node:path';

export const DESKTOP = resolve(__dirname, '../../../desktop');

export default function build() {
  execSync('npm run build', { cwd: DESKTOP, encoding: 'utf8' });
}
