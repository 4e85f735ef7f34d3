import * as v from 'valibot';
import { SyncError } from '@/services/interfaces/sync';
import type { BRIDGE_NAME } from '../bridge/channels';
import {
  EventSchema,
  type AnswerTo,
  type Bridge,
  type HostEvent,
  type PageRequest,
} from '../bridge/messages';

declare global {
  interface Window {
    [BRIDGE_NAME]: Bridge;
  }
}

/** The page's end of the bridge. */
export const createHostClient = (bridge: Bridge) => ({
  async ask<Request extends PageRequest>(request: Request) {
    const reply = await bridge.request(request);
    if (reply.ok) return reply.answer as AnswerTo<Request['type']>;
    throw reply.fault ? new SyncError(reply.fault) : new Error(reply.reason);
  },

  on<Type extends HostEvent['type']>(
    type: Type,
    handler: (event: Extract<HostEvent, { type: Type }>) => void,
  ) {
    bridge.listen((event) => {
      if (v.is(EventSchema, event) && event.type === type) {
        handler(event as Extract<HostEvent, { type: Type }>);
      }
    });
  },
});
