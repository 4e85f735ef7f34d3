import type { HostEvent } from '@/desktop/bridge/messages';
import type { Banner, MenuItem, Shell } from '@/desktop/host/shell';

/** A shell that notes what a person would see, in place of Electron's. */
export function createTestShell(system: 'mac' | 'linux' = 'mac') {
  const desk = {
    title: '',
    tooltip: '',
    menu: [] as MenuItem[],
    menusDrawn: 0,
    window: 'focused',
    reloads: 0,
    events: [] as HostEvent[],
    onEvent: (_event: HostEvent) => {},
    banners: [] as Banner[],
    beeps: 0,
    warnings: [] as string[],
    quits: 0,
    online: true,
    hasBanners: true,
    opensAtLogin: false,
    answer: undefined as ((yes: boolean) => void) | undefined,
    labels: (): string[] => desk.menu.map(({ label }) => label),
    choose(label: string): void {
      const item = desk.menu.find((candidate) => candidate.label === label);
      if (!item?.run) throw new Error(`No "${label}" in ${desk.labels()}`);
      item.run();
    },
  };
  const isMac = system === 'mac';

  const shell: Shell = {
    tray: {
      setTitle: isMac ? (text) => (desk.title = text) : undefined,
      setTooltip: (text) => (desk.tooltip = text),
      setMenu(groups) {
        desk.menu = groups.flat();
        desk.menusDrawn += 1;
      },
    },
    window: {
      focus: () => (desk.window = 'focused'),
      reveal: () => (desk.window = 'shown'),
      hide: () => (desk.window = 'hidden'),
      reload: () => (desk.reloads += 1),
      send(event) {
        desk.events.push(event);
        desk.onEvent(event);
      },
      flushStorage: () => {},
      confirm: () => new Promise((resolve) => (desk.answer = resolve)),
    },
    banners: {
      isSupported: () => desk.hasBanners,
      show: (banner) => desk.banners.push(banner),
      openSettings: isMac ? async () => {} : undefined,
    },
    loginItem: {
      isOn: () => desk.opensAtLogin,
      set: (on) => (desk.opensAtLogin = on),
    },
    reportsClockChanges: isMac,
    isOnline: () => desk.online,
    beep: () => (desk.beeps += 1),
    warn: (text) => desk.warnings.push(text),
    quit: () => (desk.quits += 1),
  };
  return { shell, desk };
}
