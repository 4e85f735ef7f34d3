import { useState, type ReactNode } from 'react';
import { useAfterFirstDraw } from '@/hooks/useAfterFirstDraw';
import { Button } from './Button';

const SCREENFUL = 12;

interface Props<Item> {
  items: Item[];
  size: number;
  children(item: Item, index: number): ReactNode;
}

/** Draws a long list `size` items at a time. */
export function Paged<Item>({ items, size, children }: Props<Item>) {
  const [shown, setShown] = useState(size);
  const drawn = useAfterFirstDraw();
  return (
    <>
      {items.slice(0, drawn ? shown : SCREENFUL).map(children)}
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
