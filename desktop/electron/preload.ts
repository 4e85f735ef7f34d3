import { contextBridge, ipcRenderer } from 'electron';
import { BRIDGE_NAME, CHANNELS } from '../bridge/channels';
import type { Bridge } from '../bridge/messages';

const bridge: Bridge = {
  request: (message) => ipcRenderer.invoke(CHANNELS.request, message),
  listen(handler) {
    // The first argument leads back to `ipcRenderer`, so the page never gets it.
    ipcRenderer.on(CHANNELS.event, (_sender, event: unknown) => handler(event));
  },
};

contextBridge.exposeInMainWorld(BRIDGE_NAME, bridge);
