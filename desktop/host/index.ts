import * as v from 'valibot';
import type { PendingAlert } from '@/domain/alerts';
import { DAY, MINUTE, SECOND } from '@/domain/calendar';
import type { Command } from '@/domain/commands';
import type { Folder } from '@/integrations/folder';
import { createAlarm } from '@/services/alerts/alarm';
import { SyncError } from '@/services/interfaces/sync';
import {
  RequestSchema,
  type PageRequest,
  type Reply,
} from '../bridge/messages';
import type { View } from '../bridge/view';
import { createLifecycle } from './lifecycle';
import { needsWindow } from './needsWindow';
import { createPageLink } from './pageLink';
import { createRinger } from './ringer';
import type { Clock, Shell } from './shell';
import { guardFolder } from './syncFolder';
import { createTray } from './tray';

/** The desktop app without Electron: it keeps the time, rings, and answers the page. */
export function createHost(shell: Shell, clock: Clock, syncFolder?: Folder) {
  const page = createPageLink(shell, clock);
  const ringer = createRinger(shell, page, run);
  const alarm = createAlarm(ringer.ring);
  const drawTray = createTray(shell, run);
  const folder = guardFolder(syncFolder, shell.isOnline);
  let view: View | undefined;
  let cancelWake: (() => void) | undefined;

  function run(command: Command) {
    if (needsWindow(command, view, clock.now())) shell.window.focus();
    page.command(command);
  }

  /** Does what is due, then sleeps until the next thing is. */
  function wake() {
    cancelWake?.();
    const now = clock.now();
    alarm.ringDue(now);
    const next = Math.min(drawTray(view, now), alarm.nextAt() ?? Infinity);
    if (next === Infinity) return;
    const longest = shell.reportsClockChanges ? DAY : MINUTE;
    cancelWake = clock.after(Math.min(next - now, longest), wake);
  }

  function setAlerts(alerts: PendingAlert[]) {
    const now = clock.now();
    alarm.replace(
      alerts.filter((alert) => !ringer.hasJustRung(alert, now)),
      now,
    );
    wake();
  }

  function answer(request: PageRequest) {
    switch (request.type) {
      case 'hello':
        page.loading();
        return {
          syncs: syncFolder !== undefined,
          hasSettings: shell.banners.openSettings !== undefined,
        };
      case 'show-view':
        view = request.view;
        // A view follows every edit, which Chromium would otherwise hold in memory for a while.
        shell.window.flushStorage();
        page.loaded();
        return wake();
      case 'set-alerts':
        return setAlerts(request.alerts);
      case 'can-notify':
        return ringer.canNotify();
      case 'open-settings':
        return ringer.openSettings();
      case 'beep':
        return shell.beep();
      case 'list-files':
        return folder.list();
      case 'read-file':
        return folder.read(request.name);
      case 'write-file':
        return folder.write(request.name, request.text);
      case 'remove-file':
        return folder.remove(request.name);
    }
  }

  syncFolder?.watch?.(() => page.tell({ type: 'folder-changed' }));
  wake();

  return {
    ...createLifecycle(shell),
    launchedAgain: () => shell.window.focus(),
    pageCrashed: page.crashed,

    async request(message: unknown): Promise<Reply> {
      try {
        const request = v.parse(RequestSchema, message);
        return { ok: true, answer: await answer(request) };
      } catch (error) {
        const fault = error instanceof SyncError ? error.fault : undefined;
        return { ok: false, reason: String(error), fault };
      }
    },

    /** The computer has woken, or its clock or zone was changed. */
    timeChanged() {
      wake();
      const tellPage = () => page.tell({ type: 'time-changed' });
      tellPage();
      // Chromium learns of a new zone by a road of its own, which may be the slower one.
      clock.after(SECOND, tellPage);
    },
  };
}

export type Host = ReturnType<typeof createHost>;
