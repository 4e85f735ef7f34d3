import type { Instant } from '@/domain/calendar';
import type { Command } from '@/domain/commands';
import type { View } from '../bridge/view';
import { menuBarAt, type Choice } from './menuBar';
import type { Shell } from './shell';

const NAME = 'Kettletime';

/** Draws the menu bar item. */
export function createTray(shell: Shell, run: (command: Command) => void) {
  const { tray, loginItem } = shell;
  let drawnText: string | undefined;
  let drawnMenu: string | undefined;

  function drawText(text = '') {
    if (text === drawnText) return;
    drawnText = text;
    tray.setTitle?.(text);
    tray.setTooltip(text ? `${text} · ${NAME}` : NAME);
  }

  function drawMenu(lines: string[], choices: Choice[]) {
    const checked = loginItem.isOn();
    // Replacing a menu can close it under the pointer.
    const content = JSON.stringify([lines, choices, checked]);
    if (content === drawnMenu) return;
    drawnMenu = content;

    function toggleLogin() {
      try {
        loginItem.set(!checked);
      } catch {
        shell.warn('Kettletime couldn’t change whether it opens at login.');
      }
      // The system has already moved the tick, rightly or not.
      drawnMenu = undefined;
      drawMenu(lines, choices);
    }

    tray.setMenu(
      [
        lines.map((label) => ({ label })),
        [{ label: 'Open app', run: () => run({ type: 'open' }) }],
        choices.map(({ label, command }) => ({
          label,
          run: () => run(command),
        })),
        [
          { label: 'Open at login', checked, run: toggleLogin },
          { label: 'Quit', run: shell.quit },
        ],
      ].filter((group) => group.length > 0),
    );
  }

  /** Returns the time at which it next needs drawing. */
  return function draw(view: View | undefined, now: Instant) {
    const bar = view && menuBarAt(view, now);
    const lines = [tray.setTitle ? undefined : bar?.countdown, bar?.summary];
    drawText(bar?.countdown);
    drawMenu(
      lines.filter((line) => line !== undefined),
      bar?.choices ?? [],
    );
    return bar?.changesAt ?? Infinity;
  };
}
