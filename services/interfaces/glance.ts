import type { Command } from '@/domain/commands';
import type { Locale } from '@/domain/format';
import type { Template } from '@/domain/records/schema';
import type { Timeline } from '@/domain/shift/timeline';
import type { Moment } from '@/domain/zones';

export interface GlanceView {
  /** Recent and coming shifts in start order, cancelled ones left out. */
  timelines: Timeline[];
  templates: Template[];
  moment: Moment;
  locale: Locale;
  /** Whether the app is in the foreground. */
  visible: boolean;
}

/** A view of the shift from outside the app: a widget, a menu bar, a tab's title. */
export interface Glance {
  /**
   * Called on open, on each return to the foreground, on background refresh,
   * when the plan changes and at each boundary while the app runs; never on
   * the one-second tick. Calls never overlap.
   */
  show(view: GlanceView): void | Promise<void>;
  onCommand?(handler: (command: Command) => void): void;
}
