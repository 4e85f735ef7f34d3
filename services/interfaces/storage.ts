/** The part of AsyncStorage that the app uses. A write of several keys may stop halfway. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(
    keys: string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  /** Tells of writes by another tab that shares this storage. */
  watch?(onChange: (key?: string) => void): void;
}
