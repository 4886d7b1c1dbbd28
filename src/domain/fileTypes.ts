const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

export const MIME_TYPES = {
  pdf: 'application/pdf',
  docx: `${OFFICE_MIME_PREFIX}.wordprocessingml.document`,
  xlsx: `${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`,
  pptx: `${OFFICE_MIME_PREFIX}.presentationml.presentation`,
  csv: 'text/csv',
  txt: 'text/plain',
  zip: 'application/zip',
  wav: 'audio/wav',
  aac: 'audio/aac',
} as const;

export type FileExtension = keyof typeof MIME_TYPES;

/** 60 code points of up to four UTF-8 bytes stay within the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a name that is valid on iOS, Android, Windows and macOS. It keeps every script. */
export function createFileName(title: string, extension: string): string {
  const cleanTitle = title.replace(/[\p{Cc}/\\:*?"<>|#%\s]+/gu, ' ');
  const baseName = [...cleanTitle].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${baseName.replace(/^[. ]+|[. ]+$/g, '') || 'document'}.${extension}`;
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.\w{1,5}$/, '');
}
