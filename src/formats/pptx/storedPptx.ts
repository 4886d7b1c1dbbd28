import { presentationSchema } from '../../domain/presentation/Presentation';
import type { FileSystem } from '../../ports/FileSystem';
import { writePptx } from './writePptx';

/** Returns a stored document of kind pptx as PPTX bytes. directory is getDocumentDirectory(id). */
export async function exportStoredPptx(
  { fileSystem }: { fileSystem: FileSystem },
  { title, formData }: { title: string; formData: unknown },
  directory: string,
): Promise<Uint8Array> {
  return writePptx(presentationSchema.parse(formData), {
    title,
    readImage: fileName => fileSystem.readBytes(`${directory}/${fileName}`),
  });
}
