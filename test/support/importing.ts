import {
  confirmImport,
  pickCalendar,
  readPastedRota,
} from '@/store/actions/transfer';
import {
  importPreviewOf,
  USUAL_CHOICES,
} from '@/store/selectors/importPreview';
import { nextId } from './builders';

async function confirm(device, read, choices) {
  const found = await device.store.dispatch(read);
  const preview = importPreviewOf(
    found,
    { ...USUAL_CHOICES, ...choices },
    nextId,
  )(device.state());
  await device.do(confirmImport(preview));
  return preview;
}

/** Pastes a rota and presses Confirm. Gives the preview. */
export const importText = (device, text, choices) =>
  confirm(device, readPastedRota(text), choices);

export function importCalendar(device, text, choices) {
  device.file = text;
  return confirm(device, pickCalendar(), choices);
}
