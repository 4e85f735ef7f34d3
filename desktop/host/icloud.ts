import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { createDiskFolder } from '@/integrations/diskFolder';

/** Where a Mac keeps the Documents scope of the phone's container, iCloud.app.kettletime. */
const DOCUMENTS = 'Library/Mobile Documents/iCloud~app~kettletime/Documents';

export function iCloudFolder(platform: NodeJS.Platform, home: string) {
  if (platform !== 'darwin') return undefined;
  const path = join(home, DOCUMENTS);
  let asking = false;

  // A first sync can miss thousands of files, so one request covers the folder.
  return createDiskFolder(path, () => {
    if (asking) return;
    asking = true;
    execFile('/usr/bin/brctl', ['download', path], () => (asking = false));
  });
}
