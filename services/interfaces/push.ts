import type { PushEvent } from '@/domain/alerts';

export interface PushService {
  register(deviceId: string): Promise<void>;
  send(deviceId: string, shiftId: string, event: PushEvent): Promise<void>;
  onReceive(handler: (shiftId: string, event: PushEvent) => void): void;
}
