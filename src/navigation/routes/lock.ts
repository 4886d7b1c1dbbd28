export type LockRoute =
  | { name: 'lockSettings' }
  /** The caller verifies the current password, if there is one. */
  | { name: 'newPassword'; isFirstPassword: boolean };
