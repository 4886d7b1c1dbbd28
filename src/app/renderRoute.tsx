import type { ComponentType } from 'react';
import { actsScreens } from '../features/acts/screens';
import { calculatorScreens } from '../features/calculator/screens';
import { calculatorsScreens } from '../features/calculators/screens';
import { chatScreens } from '../features/chat/screens';
import { deadlinesScreens } from '../features/deadlines/screens';
import { filesScreens } from '../features/files/screens';
import { invoicesScreens } from '../features/invoices/screens';
import { lawScreens } from '../features/law/screens';
import { lettersScreens } from '../features/letters/screens';
import { lockScreens } from '../features/lock/screens';
import { modelScreens } from '../features/model/screens';
import { notebookScreens } from '../features/notebook/screens';
import { pdfScreens } from '../features/pdf/screens';
import { presentationScreens } from '../features/presentation/screens';
import { purchasesScreens } from '../features/purchases/screens';
import { qrScreens } from '../features/qr/screens';
import { recorderScreens } from '../features/recorder/screens';
import { researchScreens } from '../features/research/screens';
import { scannerScreens } from '../features/scanner/screens';
import { settingsScreens } from '../features/settings/screens';
import { spreadsheetScreens } from '../features/spreadsheet/screens';
import { templatesScreens } from '../features/templates/screens';
import { translatorScreens } from '../features/translator/screens';
import type { Route } from '../navigation/routes';
import type { ScreenRegistry } from '../navigation/screenRegistry';

const SCREENS: ScreenRegistry<Route> = {
  ...actsScreens,
  ...calculatorScreens,
  ...calculatorsScreens,
  ...chatScreens,
  ...deadlinesScreens,
  ...filesScreens,
  ...invoicesScreens,
  ...lawScreens,
  ...lettersScreens,
  ...lockScreens,
  ...modelScreens,
  ...notebookScreens,
  ...pdfScreens,
  ...presentationScreens,
  ...purchasesScreens,
  ...qrScreens,
  ...recorderScreens,
  ...researchScreens,
  ...scannerScreens,
  ...settingsScreens,
  ...spreadsheetScreens,
  ...templatesScreens,
  ...translatorScreens,
};

const FULL_WIDTH_ROUTE_NAMES: Route['name'][] = [
  'spreadsheet',
  'presentation',
  'pdfEditor',
  'pdfForm',
  'pdfSign',
  'pdfPages',
  'pdfRedact',
  'signaturePad',
  'voiceAssistant',
];

export function renderRoute({ name, ...parameters }: Route) {
  // ScreenRegistry pairs each name with its parameters; TypeScript loses that pairing in a union.
  const RouteScreen = SCREENS[name] as ComponentType<object>;
  return <RouteScreen {...parameters} />;
}

export function isFullWidthRoute(route: Route): boolean {
  return FULL_WIDTH_ROUTE_NAMES.includes(route.name);
}
