export interface LicenseNotice {
  /** The component's name, with its version if it is an npm package. */
  name: string;
  /** An SPDX expression. */
  licenseId: string;
  /** Empty if the package ships no licence text. */
  text: string;
}
