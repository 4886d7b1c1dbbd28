import type { ActsRoute } from './acts';
import type { CalculatorRoute } from './calculator';
import type { CalculatorsRoute } from './calculators';
import type { ChatRoute } from './chat';
import type { DeadlinesRoute } from './deadlines';
import type { FilesRoute } from './files';
import type { InvoicesRoute } from './invoices';
import type { LawRoute } from './law';
import type { LettersRoute } from './letters';
import type { LockRoute } from './lock';
import type { ModelRoute } from './model';
import type { NotebookRoute } from './notebook';
import type { PdfRoute } from './pdf';
import type { PresentationRoute } from './presentation';
import type { PurchasesRoute } from './purchases';
import type { QrRoute } from './qr';
import type { RecorderRoute } from './recorder';
import type { ResearchRoute } from './research';
import type { ScannerRoute } from './scanner';
import type { SettingsRoute } from './settings';
import type { SpreadsheetRoute } from './spreadsheet';
import type { TemplatesRoute } from './templates';
import type { TranslatorRoute } from './translator';

/** A screen's name and its parameters. Routes are never serialized, so they can hold callbacks. */
export type Route =
  | ActsRoute
  | CalculatorRoute
  | CalculatorsRoute
  | ChatRoute
  | DeadlinesRoute
  | FilesRoute
  | InvoicesRoute
  | LawRoute
  | LettersRoute
  | LockRoute
  | ModelRoute
  | NotebookRoute
  | PdfRoute
  | PresentationRoute
  | PurchasesRoute
  | QrRoute
  | RecorderRoute
  | ResearchRoute
  | ScannerRoute
  | SettingsRoute
  | SpreadsheetRoute
  | TemplatesRoute
  | TranslatorRoute;
