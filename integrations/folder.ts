/** A flat folder that something else, such as iCloud Drive, keeps alike on every device. */
export interface Folder {
  /**
   * Every file's name, downloaded or not. Rejects with a `SyncError` when signed
   * out or offline, and never calls an unreadable folder empty.
   */
  list(): Promise<string[]>;
  /** Undefined for a file that is not on this device yet; its download is then started. */
  read(name: string): Promise<string | undefined>;
  /** Only ever called with a new name. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Tells other devices that files are on their way. */
  announce?(): void;
  watch?(onChange: () => void): void;
}

/** iCloud lists a file that is not downloaded as `.NAME.icloud`. */
export const namesBehindPlaceholders = (names: string[]) =>
  names.some((name) => name.endsWith('.icloud'))
    ? [...new Set(names.map((name) => name.replace(/^\.(.+)\.icloud$/, '$1')))]
    : names;
