import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { BUILT_IN_SOUNDS } from '@/domain/sounds';
import { SCORES } from './scores';
import { renderWav } from './synth';

for (const { id, durationSec } of BUILT_IN_SOUNDS) {
  const notes = SCORES[id];
  if (!notes) throw new Error(`scores.ts has no notes for "${id}".`);
  writeFileSync(
    path.join(__dirname, `../../assets/sounds/${id}.wav`),
    renderWav(notes, durationSec),
  );
}
