import type { Folder } from '@/integrations/folder';
import { createFolderStore } from '@/integrations/folderStore';
import type { Services } from '@/services/interfaces';
import type { AlertService } from '@/services/interfaces/alerts';
import type { Device } from '@/services/interfaces/device';
import type { Glance } from '@/services/interfaces/glance';
import type { Bridge } from '../bridge/messages';
import { createHostClient } from './hostClient';

/** The page's own services, with alerts, the menu bar and sync handed to the host. */
export async function withHost(
  own: Services,
  bridge: Bridge,
): Promise<Services> {
  const { ask, on } = createHostClient(bridge);
  const { syncs, hasSettings } = await ask({ type: 'hello' });

  on('play', ({ sound, fallback }) => {
    own.sounds.play(sound, fallback).catch(() => ask({ type: 'beep' }));
  });

  const device: Device = {
    ...own.device,
    onVisibilityChange(handler) {
      own.device.onVisibilityChange(handler);
      // Coming to the front is when the app reads the clock and zone afresh.
      on('time-changed', () => handler(true));
    },
  };

  const alerts: AlertService = {
    needs: 'app',
    getAccess: async () => ({
      permission: (await ask({ type: 'can-notify' })) ? 'granted' : 'denied',
      exact: true,
    }),
    onAccessChange: (handler) => on('access-changed', () => handler()),
    // The system asks by itself, with the first banner.
    requestPermission: async () => undefined,
    openSettings: hasSettings
      ? () => ask({ type: 'open-settings' })
      : undefined,
    replaceAll: (pending) => ask({ type: 'set-alerts', alerts: pending }),
    // A banner's commands arrive with the menu's.
    onCommand: () => undefined,
  };

  const menuBar: Glance = {
    show: ({ timelines, templates, moment: { zone }, locale }) =>
      ask({ type: 'show-view', view: { timelines, templates, zone, locale } }),
    onCommand: (handler) => on('command', ({ command }) => handler(command)),
  };

  const folder: Folder = {
    list: () => ask({ type: 'list-files' }),
    read: (name) => ask({ type: 'read-file', name }),
    write: (name, text) => ask({ type: 'write-file', name, text }),
    remove: (name) => ask({ type: 'remove-file', name }),
    watch: (onChange) => on('folder-changed', () => onChange()),
  };

  const sync = syncs ? createFolderStore(folder, device) : undefined;
  return { ...own, device, alerts, glances: [menuBar], sync };
}
