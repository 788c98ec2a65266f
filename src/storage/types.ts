/** The part of AsyncStorage that the app uses. */
export interface Disk {
  getItem: (key: string) => Promise<string | null>;
  multiGet: (
    keys: readonly string[]
  ) => Promise<readonly [string, string | null][]>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** The phone's keychain. Keys hold only letters, digits, ".", "-" and "_". */
export interface SecretStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}
