import licenses from '@assets/content/licenses.json';

export interface LicenseSection {
  heading?: string;
  paragraphs: string[];
}

/** Written by `npm run build:licenses`. */
const SECTIONS_BY_ID = new Map<string, LicenseSection[]>(Object.entries(licenses));

export function findLicense(licenseId: string): LicenseSection[] | undefined {
  return SECTIONS_BY_ID.get(licenseId);
}
