import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { reasonFor, type Checked } from '@/domain/refusal';
import { previewImport } from '@/domain/transfer/preview';
import { readPastedRota, type Found } from '@/store/actions/transfer';
import { selectTemplates, selectTier } from '@/store/selectors/records';
import { selectRota, timelinesIn } from '@/store/selectors/shifts';
import { useAppDispatch, useAppSelector } from './useStore';

/** What pasted text says, following it as it is typed. `current` once it has caught up. */
export function usePastedRota(text: string | undefined) {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Checked<Found> & { text: string }>();

  useEffect(() => {
    if (text === undefined) return undefined;
    let latest = true;
    dispatch(readPastedRota(text)).then(
      (value) => latest && setResult({ text, value }),
      (error: unknown) =>
        latest && setResult({ text, error: reasonFor(error) }),
    );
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
  const rota = useAppSelector(selectRota);
  const templates = useAppSelector(selectTemplates);
  const tier = useAppSelector(selectTier);
  const [choices, setChoices] = useState({
    declined: [] as string[],
    replace: false,
  });

  const preview = useMemo(
    () =>
      found &&
      previewImport(found.reading, {
        ...choices,
        existing: found.months.flatMap((month) => timelinesIn(rota, month)),
        moment: rota.moment,
        templates,
        tier,
        newId,
      }),
    [found, choices, rota, templates, tier, newId],
  );
  const choose = (next: Partial<typeof choices>) =>
    setChoices({ ...choices, ...next });
  return { preview, choices, choose };
}
