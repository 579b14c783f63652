/** An entry of licenseNotices.json, which scripts/licenses/buildLicenses.ts generates. */
export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Null for a package that is published without a licence file. */
  text: string | null;
}
