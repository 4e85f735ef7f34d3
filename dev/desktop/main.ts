import { join } from 'node:path';
import { launch } from '@/desktop/electron/launch';
import { createDiskFolder } from '@/integrations/diskFolder';

// The product name in this folder's package.json gives it a data folder of its own.
void launch({
  id: 'app.kettletime.dev',
  // A plain folder stands in for iCloud, so that no made-up shift reaches a real phone.
  syncFolder: ({ data }) => createDiskFolder(join(data, 'Cloud')),
  viewItems: [{ role: 'reload' }, { role: 'toggleDevTools' }],
});
