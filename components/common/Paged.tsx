import { useState, type ReactNode } from 'react';
import { Button } from './Button';

interface Props<Item> {
  items: Item[];
  size: number;
  children(item: Item, index: number): ReactNode;
}

/** Draws a long list `size` items at a time. */
export function Paged<Item>({ items, size, children }: Props<Item>) {
  const [shown, setShown] = useState(size);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="plain"
          label={`Show more (${items.length - shown} left)`}
          onPress={() => setShown(shown + size)}
        />
      )}
    </>
  );
}
