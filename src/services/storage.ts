/** On-device key-value storage. Every call rejects when it fails. */
export interface Storage {
  getAllKeys(): Promise<string[]>;
  /** Android takes at most 999 keys, and cannot read a value over about 2 MB. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the values or none. */
  setMany(values: Record<string, string>): Promise<void>;
  /** Removes all of the keys or none. */
  clear(): Promise<void>;
}
