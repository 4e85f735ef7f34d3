import { Platform } from 'react-native';
import { createAlertService } from './alerts';
import { createDevice } from './device';
import { files } from './files';
import type { Services } from './interfaces';
import type { Glance } from './interfaces/glance';
import { createSoundService } from './sounds';
import { storage } from './storage';
import { createTabTitle } from './tabTitle';

/** The services that the device itself provides. An entry point adds the rest. */
export function createDeviceServices(widgets: Glance[] = []): Services {
  const device = createDevice();
  const sounds = createSoundService();
  return {
    device,
    storage,
    files,
    sounds,
    alerts: createAlertService(sounds),
    glances: Platform.OS === 'web' ? [createTabTitle(device)] : widgets,
  };
}
