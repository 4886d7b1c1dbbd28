export interface Device {
  getTotalMemoryBytes(): number;
  getFreeStorageBytes(): Promise<number>;
  /** BCP 47 tags in the user's order of preference. */
  getLocaleTags(): string[];
  getAppVersion(): string;
  /** Keeps the display on until the returned function is called. */
  keepScreenAwake(): () => void;
}
