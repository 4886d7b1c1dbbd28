import type { SettingsRoute } from '../../navigation/routes/settings';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const settingsScreens: ScreenRegistry<SettingsRoute> = {
  senderProfile: createLazyScreen(() => import('./SenderProfileScreen'), 'SenderProfileScreen'),
  dataExport: createLazyScreen(() => import('./data/DataExportScreen'), 'DataExportScreen'),
  dataImport: createLazyScreen(() => import('./data/DataImportScreen'), 'DataImportScreen'),
  dataDeletion: createLazyScreen(() => import('./data/DataDeletionScreen'), 'DataDeletionScreen'),
  disclaimer: createLazyScreen(() => import('./about/DisclaimerScreen'), 'DisclaimerScreen'),
  privacy: createLazyScreen(() => import('./about/PrivacyScreen'), 'PrivacyScreen'),
  licenses: createLazyScreen(() => import('./about/LicensesScreen'), 'LicensesScreen'),
  licenseText: createLazyScreen(() => import('./about/LicenseTextScreen'), 'LicenseTextScreen'),
};
