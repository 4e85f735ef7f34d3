import * as v from 'valibot';
import { AlertSchema, MAX_PENDING_ALERTS } from '@/domain/alerts';
import { CommandSchema } from '@/domain/commands';
import { SoundSchema } from '@/domain/sounds';
import { parseFileName } from '@/integrations/versionFiles';
import type { SyncFault } from '@/services/interfaces/sync';
import { ViewSchema } from './view';

const MAX_FILE_LENGTH = 5_000_000;

/** Only a record's own file name passes, and that has no way to spell a path. */
const name = v.pipe(
  v.string(),
  v.maxLength(255),
  v.check((text) => parseFileName(text) !== undefined),
);
const sounds = { sound: SoundSchema, fallback: SoundSchema };

/** All that the page can ask of the host. */
export const RequestSchema = v.variant('type', [
  v.object({ type: v.literal('hello') }),
  v.object({ type: v.literal('show-view'), view: ViewSchema }),
  v.object({
    type: v.literal('set-alerts'),
    alerts: v.pipe(
      v.array(v.object({ ...AlertSchema.entries, ...sounds })),
      v.maxLength(MAX_PENDING_ALERTS),
    ),
  }),
  v.object({ type: v.literal('can-notify') }),
  v.object({ type: v.literal('open-settings') }),
  v.object({ type: v.literal('beep') }),
  v.object({ type: v.literal('list-files') }),
  v.object({ type: v.literal('read-file'), name }),
  v.object({
    type: v.literal('write-file'),
    name,
    text: v.pipe(v.string(), v.maxLength(MAX_FILE_LENGTH)),
  }),
  v.object({ type: v.literal('remove-file'), name }),
]);
export type PageRequest = v.InferOutput<typeof RequestSchema>;

/** All that the host can tell the page. */
export const EventSchema = v.variant('type', [
  v.object({ type: v.literal('command'), command: CommandSchema }),
  v.object({ type: v.literal('play'), ...sounds }),
  v.object({ type: v.literal('time-changed') }),
  v.object({ type: v.literal('access-changed') }),
  v.object({ type: v.literal('folder-changed') }),
]);
export type HostEvent = v.InferOutput<typeof EventSchema>;

interface Answers {
  hello: { syncs: boolean; hasSettings: boolean };
  'can-notify': boolean;
  'list-files': string[];
  'read-file': string | undefined;
}
export type AnswerTo<Type> = Type extends keyof Answers ? Answers[Type] : void;

/** An error loses its class and fields on the way over, so a failure travels as data. */
export type Reply =
  | { ok: true; answer: unknown }
  | { ok: false; reason: string; fault?: SyncFault };

export interface Bridge {
  request(message: PageRequest): Promise<Reply>;
  listen(handler: (event: unknown) => void): void;
}
