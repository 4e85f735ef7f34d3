import { iCloudFolder } from '../host/icloud';
import { launch } from './launch';

void launch({
  id: 'app.kettletime',
  syncFolder: ({ home }) => iCloudFolder(process.platform, home),
});
