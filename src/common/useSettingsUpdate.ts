import type { Settings } from '../database/settings';
import { useServices } from '../services/useServices';
import { useErrorReporter } from './useErrorReporter';

/** Returns a function that stores settings and reports a failed write in a dialog. */
export function useSettingsUpdate(): (fields: Partial<Settings>) => void {
  const { settings } = useServices();
  const reportError = useErrorReporter();
  return fields => void settings.updateSettings(fields).catch(reportError);
}
