import { bestFirst, parseFileName, type VersionFile } from './versionFiles';

/** What a folder holds, kept from one listing to the next so that only changes cost work. */
export function createSurvey(
  onChange: (file: VersionFile, present: boolean) => void,
) {
  const known = new Map<string, VersionFile | undefined>();
  /** Each record's files, best first. */
  const records = new Map<string, VersionFile[]>();
  const inventory = new Map<string, number>();

  function refile(file: VersionFile | undefined, present: boolean) {
    if (!file) return;
    const files = records.get(file.ref)?.filter((old) => old !== file) ?? [];
    if (present) files.push(file);
    const [best] = files.sort(bestFirst);
    if (best) {
      records.set(file.ref, files);
      inventory.set(file.ref, best.updatedAt);
    } else {
      records.delete(file.ref);
      inventory.delete(file.ref);
    }
    onChange(file, present);
  }

  function update(names: string[]) {
    for (const name of names) {
      if (known.has(name)) continue;
      known.set(name, parseFileName(name));
      refile(known.get(name), true);
    }
    if (known.size === names.length) return;
    const listed = new Set(names);
    for (const [name, file] of known) {
      if (listed.has(name)) continue;
      known.delete(name);
      refile(file, false);
    }
  }

  return { records, inventory, update };
}
