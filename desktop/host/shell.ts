import type { Device } from '@/services/interfaces/device';
import type { HostEvent } from '../bridge/messages';

/** Wide enough for the side bar, and short enough for a small laptop. */
export const WINDOW_SIZE = { width: 1100, height: 700 };

export type Clock = Pick<Device, 'now' | 'after'>;

/** With no `run` it is a line to read. */
export interface MenuItem {
  label: string;
  checked?: boolean;
  run?(): void;
}

export interface Banner {
  /** A banner replaces an earlier one with the same ID. */
  id: string;
  title: string;
  body: string;
  silent: boolean;
  buttons: { label: string; run(): void }[];
  onClick(): void;
  onShown(): void;
  onRefused(): void;
}

export interface Question {
  title: string;
  text: string;
  yes: string;
  no: string;
}

export interface LoginItem {
  isOn(): boolean;
  set(on: boolean): void;
}

/** What the host asks of the system. Nothing behind it decides anything. */
export interface Shell {
  tray: {
    /** Only macOS draws text beside the icon. */
    setTitle?(text: string): void;
    setTooltip(text: string): void;
    /** A line is drawn between groups. */
    setMenu(groups: MenuItem[][]): void;
  };
  window: {
    focus(): void;
    /** Shows the window and leaves the keyboard where it is. */
    reveal(): void;
    hide(): void;
    reload(): void;
    send(event: HostEvent): void;
    flushStorage(): void;
    confirm(question: Question): Promise<boolean>;
  };
  banners: {
    isSupported(): boolean;
    show(banner: Banner): void;
    openSettings?(): Promise<void>;
  };
  loginItem: LoginItem;
  /** Whether the system says when its clock is set. */
  reportsClockChanges: boolean;
  isOnline(): boolean;
  beep(): void;
  warn(text: string): void;
  quit(): void;
}
