import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives each Jest test an empty folder. Returns a way to name paths in it. */
export function scratchFolder() {
  let root;
  beforeEach(() => {
    root = mkdtempSync(join(tmpdir(), 'kettletime-'));
  });
  afterEach(() => rmSync(root, { recursive: true }));
  return (...parts) => join(root, ...parts);
}
