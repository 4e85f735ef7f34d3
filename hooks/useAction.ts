import { useRef, useState } from 'react';
import { reasonFor } from '@/domain/refusal';
import type { Thunk } from '@/store';
import { useAppDispatch } from './useStore';

/**
 * Runs a form's action, one at a time. If it is refused, `error` says why until
 * `input` changes.
 */
export function useAction(input?: unknown) {
  const dispatch = useAppDispatch();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ reason: string; input: unknown }>();

  async function run<T>(
    action: Thunk<Promise<T>>,
    onDone?: (result: T) => void,
  ) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      const result = await dispatch(action);
      onDone?.(result);
    } catch (error) {
      setFailure({ reason: reasonFor(error), input });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  const error = failure && failure.input === input ? failure.reason : undefined;
  return { run, busy, error };
}
