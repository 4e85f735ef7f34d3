import { join } from 'node:path';
import { app } from 'electron';

/** A path from the folder that holds the app's package.json. */
export const appFile = (path: string) => join(app.getAppPath(), path);
