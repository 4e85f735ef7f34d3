import type { Shell } from './shell';

/** Closing the window only hides it; Quit is the one way out. */
export function createLifecycle({ window, quit }: Shell) {
  let state: 'running' | 'quitting' | 'discarding' = 'running';
  let asking = false;

  async function askToDiscard() {
    asking = true;
    window.focus();
    const discard = await window.confirm({
      title: 'Quit and discard your changes?',
      text: 'They haven’t been saved.',
      yes: 'Quit',
      no: 'Keep editing',
    });
    asking = false;
    if (!discard) return;
    state = 'discarding';
    quit();
  }

  return {
    quitStarted() {
      if (state === 'running') state = 'quitting';
    },
    mayClose() {
      if (state === 'running') window.hide();
      return state !== 'running';
    },
    /** An editor with unsaved changes has objected to quitting. */
    mayDiscardEdits() {
      if (state === 'discarding') return true;
      if (state === 'quitting' && !asking) void askToDiscard();
      state = 'running';
      return false;
    },
  };
}
