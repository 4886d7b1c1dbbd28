import { TEMPORARY_DIRECTORY } from '../../src/ports/FileSystem';
import type { SystemActions } from '../../src/ports/SystemActions';
import { browserFileSystem } from './browserFileSystem';

/** Opens the browser's file chooser. Resolves to no files when the user cancels. */
export function chooseFiles(mimeTypes: readonly string[], isMultiple = false): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join();
  input.multiple = isMultiple;
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserSystemActions: SystemActions = {
  async shareFile(path) {
    const link = document.createElement('a');
    link.href = await browserFileSystem.getFileUri(path);
    link.download = path.split('/').at(-1) ?? '';
    link.click();
  },
  async pickFile(mimeTypes) {
    const [file] = await chooseFiles(mimeTypes);
    if (!file) return null;
    const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`;
    await browserFileSystem.writeFile(path, new Uint8Array(await file.arrayBuffer()));
    return { path, name: file.name, byteCount: file.size };
  },
  copyText: text => navigator.clipboard.writeText(text),
  addCalendarEvent: async ({ title, date }) =>
    alert(`A phone opens its calendar: ${title}, ${date}`),
  openUrl: async url => void window.open(url, '_blank', 'noopener'),
  openAppSettings: async () => alert('A phone opens its system settings.'),
};
