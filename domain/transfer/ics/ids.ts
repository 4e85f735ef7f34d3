import { v5 } from 'uuid';

// Changing this would double every shift at its next import.
const NAMESPACE = '6f1d3c0a-52b7-4e89-9a44-0c7be1d2f3a5';

export const uidOf = (shiftId: string) => `${shiftId}@kettletime`;

/** The shift's own ID, in an event that this app exported. */
export const ownId = (uid: string) =>
  /^([\w-]{1,80})@kettletime$/.exec(uid)?.[1];

/** The same ID for the same event, or date of a repeat, on any device. */
export const idOf = (uid: string, occurrence?: string) =>
  (occurrence ? undefined : ownId(uid)) ??
  v5(JSON.stringify([uid, occurrence]), NAMESPACE);
