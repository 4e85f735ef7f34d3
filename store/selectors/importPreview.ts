import { createSelector } from '@reduxjs/toolkit';
import type { DateRange } from '@/domain/calendar';
import type { ImportContext } from '@/domain/transfer/importRows';
import { previewImport } from '@/domain/transfer/preview';
import type { Reading } from '@/domain/transfer/reading';
import { selectTemplates, selectTier } from './records';
import { selectRota, timelinesIn } from './shifts';

/** What was read, and the months of the schedule that it bears on. These are loaded. */
export interface Found {
  reading: Reading;
  months: DateRange[];
}

export type ImportChoices = Pick<ImportContext, 'declined' | 'replace'>;
export const USUAL_CHOICES: ImportChoices = { declined: [], replace: false };

/** Makes a selector of what Confirm would do. */
export const importPreviewOf = (
  { reading, months }: Found,
  choices: ImportChoices,
  newId: () => string,
) =>
  createSelector(
    selectRota,
    selectTemplates,
    selectTier,
    (rota, templates, tier) =>
      previewImport(reading, {
        ...choices,
        existing: months.flatMap((month) => timelinesIn(rota, month)),
        moment: rota.moment,
        templates,
        tier,
        newId,
      }),
  );
