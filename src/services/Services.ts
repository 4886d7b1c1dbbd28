import type { AppDatabase } from '../database/AppDatabase';
import type { SettingsRepository } from '../database/settings';
import type { ModelDownload } from '../inference/download/createModelDownload';
import type { LanguageModel } from '../inference/LanguageModel';
import type { LawLibrary } from '../law/createLawLibrary';
import type { CorePorts } from '../ports/CorePorts';
import type { EntitlementService } from '../ports/EntitlementService';
import type { FileDownloader } from '../ports/FileDownloader';
import type { LockPorts } from '../ports/LockPorts';
import type { ScanningPorts } from '../ports/ScanningPorts';
import type { VoicePorts } from '../ports/VoicePorts';
import type { WeatherSource } from '../ports/WeatherSource';
import type { Entitlements } from '../purchases/loadEntitlements';
import type { ResearchClient } from '../research/createResearchClient';

/** What an entry point passes in: native adapters in a release, fakes in the preview and tests. */
export interface Ports extends CorePorts, LockPorts, ScanningPorts, VoicePorts {
  entitlementService: EntitlementService;
  fileDownloader: FileDownloader;
  languageModel: LanguageModel;
  weatherSource: WeatherSource;
}

/** The ports, and the objects that live as long as the app. */
export interface Services extends Ports {
  database: AppDatabase;
  settings: SettingsRepository;
  entitlements: Entitlements;
  modelDownload: ModelDownload;
  researchClient: ResearchClient;
  lawLibrary: LawLibrary;
}
