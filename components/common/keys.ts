import type { KeyboardEvent } from 'react';

type Handlers = Record<
  string,
  ((event: KeyboardEvent<HTMLElement>) => unknown) | undefined
>;

/** Props that make a view answer keys in a browser. A handler that returns false lets its key pass. */
export const onKeys = (handlers: Handlers): object => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const handle = handlers[event.key];
    if (!handle) return;
    // A sheet is drawn elsewhere, but React passes its keys up to what opened it.
    const own = event.currentTarget.contains(event.target as Node);
    if (own && handle(event) !== false) event.preventDefault();
  },
});

/** Enter in a date or time field saves its form. A text field has `onSubmitEditing`. */
export const submitOnEnter = (submit?: () => unknown) =>
  onKeys({
    Enter: ({ target }) =>
      !!submit && target instanceof HTMLInputElement && void submit(),
  });
