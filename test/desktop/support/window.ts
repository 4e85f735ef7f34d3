import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { CHANNELS } from '@/desktop/bridge/channels';
import { servePage } from '@/desktop/host/pages';
import { DESKTOP } from './build';

export async function listen(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Chromium has no app:// scheme, so the host's own answers travel over loopback. */
export const serveWindow = () =>
  listen(async ({ url }, reply) => {
    const folder = join(DESKTOP, 'window/dist');
    const response = await servePage(folder, `app://kettletime${url}`);
    reply.writeHead(response.status, Object.fromEntries(response.headers));
    reply.end(Buffer.from(await response.arrayBuffer()));
  });

/** Runs in the page: the two parts of Electron that a sandboxed preload script uses. */
function requireElectron() {
  return {
    contextBridge: { exposeInMainWorld: (name, api) => (window[name] = api) },
    ipcRenderer: {
      invoke: (channel, message) =>
        window.invokeHost(channel, structuredClone(message)),
      on: (channel, listener) =>
        window.addEventListener(channel, ({ detail }) => listener({}, detail)),
    },
  };
}

/** Joins `page` to `host` through the built preload script. Returns a way to send it events. */
export async function connect(page, host) {
  await page.exposeFunction('invokeHost', (channel, message) => {
    if (channel !== CHANNELS.request) throw new Error(`No ${channel} handler`);
    return host.request(message);
  });
  const preload = readFileSync(join(DESKTOP, 'dist/preload.js'), 'utf8');
  await page.addInitScript(`((require) => {${preload}})(${requireElectron})`);

  return (event) =>
    page
      .evaluate(
        ([name, detail]) => dispatchEvent(new CustomEvent(name, { detail })),
        [CHANNELS.event, event],
      )
      // Electron too drops what is sent to a page that has gone.
      .catch(() => {});
}
