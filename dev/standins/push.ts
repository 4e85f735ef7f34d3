import type { PushEvent } from '@/domain/alerts';
import { SECOND } from '@/domain/calendar';
import type { Device } from '@/services/interfaces/device';
import type { PushService } from '@/services/interfaces/push';
import type { KeyValueStore } from '@/services/interfaces/storage';
import { pause, type Conditions } from './conditions';

interface DeviceToken {
  deviceId: string;
  platform: Device['platform'];
  pushToken: string;
  updatedAt: number;
}

interface Message {
  pushToken: string;
  shiftId: string;
  event: PushEvent;
}

const keyOf = (deviceId: string) => `dev.push/${deviceId}`;

/** Push with no server: it delivers in this process, and through `tabs` to other tabs. */
export function createLocalPush(
  tokens: KeyValueStore,
  device: Device,
  conditions: Conditions,
  tabs?: BroadcastChannel,
): PushService {
  const handlers: Parameters<PushService['onReceive']>[0][] = [];
  const delivered = new Set<string>();
  let own: DeviceToken | undefined;

  function deliver({ pushToken, shiftId, event }: Message) {
    const id = `${shiftId}:${event.version}`;
    if (conditions.offline || pushToken !== own?.pushToken) return;
    if (delivered.has(id)) return;
    delivered.add(id);
    handlers.forEach((handler) => handler(shiftId, event));
  }
  tabs?.addEventListener('message', ({ data }) => deliver(data));

  return {
    async register(deviceId) {
      const pushToken = `local-${deviceId}`;
      own = {
        deviceId,
        platform: device.platform,
        pushToken,
        updatedAt: device.now(),
      };
      const [stored] = await tokens.multiGet([keyOf(deviceId)]);
      if (!stored?.[1])
        await tokens.multiSet([[keyOf(deviceId), JSON.stringify(own)]]);
    },
    async send(deviceId, shiftId, event) {
      if (conditions.push === 'slow') await pause(30 * SECOND);
      const text = (await tokens.multiGet([keyOf(deviceId)]))[0]?.[1];
      if (!text || conditions.offline || conditions.push === 'failing') {
        throw new Error('The push was not delivered');
      }
      const { pushToken } = JSON.parse(text) as DeviceToken;
      deliver({ pushToken, shiftId, event });
      tabs?.postMessage({ pushToken, shiftId, event });
    },
    onReceive: (handler) => void handlers.push(handler),
  };
}
