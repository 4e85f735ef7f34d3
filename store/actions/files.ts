import { Refusal } from '@/domain/refusal';
import { MAX_FILE_BYTES } from '@/domain/transfer/reading';
import type { Thunk } from '..';

/** The name and text of a file that the person picks, if they pick one. */
export const pickText =
  (): Thunk<Promise<{ name: string; text: string } | undefined>> =>
  async (_dispatch, _getState, { services }) => {
    const file = await services.files.pick();
    if (!file) return undefined;
    if (file.bytes > MAX_FILE_BYTES) {
      throw new Refusal(
        `This file is too large: Kettletime reads files of up to ${MAX_FILE_BYTES / 1e6} MB.`,
      );
    }
    return { name: file.name, text: await file.text() };
  };
