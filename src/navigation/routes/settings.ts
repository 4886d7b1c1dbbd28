import type { LicenseNotice } from '../../domain/LicenseNotice';

export type SettingsRoute =
  | { name: 'senderProfile' }
  | { name: 'dataExport' }
  | { name: 'dataImport' }
  | { name: 'dataDeletion' }
  | { name: 'disclaimer' }
  | { name: 'privacy' }
  | { name: 'licenses' }
  | { name: 'licenseText'; notice: LicenseNotice };
