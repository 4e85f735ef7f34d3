import { useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { reasonFor, type Checked } from '@/domain/refusal';
import { readPastedRota } from '@/store/actions/transfer';
import {
  importPreviewOf,
  USUAL_CHOICES,
  type Found,
} from '@/store/selectors/importPreview';
import { useAppDispatch, useAppSelector } from './useStore';

/** A text this long takes too long to read at each keystroke. */
const LONG_TEXT = 2000;
const TYPING_PAUSE = 400;

/** What pasted text says, following it as it is typed. `current` once it has caught up. */
export function usePastedRota(text: string | undefined) {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Checked<Found> & { text: string }>();

  const lastLength = useRef(0);

  useEffect(() => {
    if (text === undefined) return undefined;
    let latest = true;
    const read = () =>
      latest &&
      dispatch(readPastedRota(text)).then(
        (value) => latest && setResult({ text, value }),
        (error: unknown) =>
          latest && setResult({ text, error: reasonFor(error) }),
      );
    const typed = Math.abs(text.length - lastLength.current) === 1;
    lastLength.current = text.length;
    if (typed && text.length > LONG_TEXT) setTimeout(read, TYPING_PAUSE);
    else void read();
    return () => {
      latest = false;
    };
  }, [dispatch, text]);

  return {
    found: result?.value,
    error: result?.error,
    current: result?.text === text,
  };
}

/** What Confirm would do with the shifts found, and the choices that change it. */
export function useImportPreview(found: Found | undefined) {
  const { newId } = useServices().device;
  const [choices, setChoices] = useState(USUAL_CHOICES);
  const select = useMemo(
    () => found && importPreviewOf(found, choices, newId),
    [found, choices, newId],
  );
  const preview = useAppSelector((state) => select?.(state));
  const choose = (next: Partial<typeof choices>) =>
    setChoices({ ...choices, ...next });
  return { preview, choices, choose };
}
