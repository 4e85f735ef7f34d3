import type { PendingAlert } from '@/domain/alerts';
import type { Command } from '@/domain/commands';

export interface AlertAccess {
  permission: 'granted' | 'denied' | 'undetermined';
  /** False where Android may ring late, for want of the exact-alarm permission. */
  exact: boolean;
}

export interface AlertService {
  /** What must stay running for an alert to ring, if anything. */
  needs?: 'tab' | 'app';
  getAccess(): Promise<AlertAccess>;
  /** For a platform where access can change while the app is in front. */
  onAccessChange?(handler: () => void): void;
  /** Settles when the person has answered. */
  requestPermission(): Promise<void>;
  /** Absent in a browser, whose settings a page can't open. */
  openSettings?(page: 'notifications' | 'exact-alarms'): Promise<void>;
  /**
   * Makes `alerts` the only pending ones, without silencing one that has just
   * come due. Rejects if any could not be set. Calls never overlap.
   */
  replaceAll(alerts: PendingAlert[]): Promise<void>;
  /** Tells of a tap on an alert or on one of its actions, a launching tap too. */
  onCommand(handler: (command: Command) => void): void;
}
