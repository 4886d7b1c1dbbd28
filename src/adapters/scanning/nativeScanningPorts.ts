import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import {
  RECOGNITION_SCRIPTS,
  type RecognitionScript,
  TESSERACT_LANGUAGES,
} from '../../domain/scanning/recognizedText';
import type { ImageFile, ScanningPorts } from '../../ports/ScanningPorts';
import { nativeFileSystem } from '../nativeFileSystem';
import { imagingModule } from './imagingModule';
import { nativeCamera } from './nativeCamera';
import { createImageFile, importCachedImage, nativeImageProcessor } from './nativeImages';

/** Which of these Apple Vision supports depends on the iOS version. */
const VISION_LANGUAGES: Record<RecognitionScript, string[]> = {
  latin: ['de-DE', 'fr-FR', 'it-IT', 'en-US'],
  serbianLatin: ['sr-Latn'],
  cyrillic: ['ru-RU', 'en-US'],
};

function getLanguages(script: RecognitionScript): string[] {
  return Platform.OS === 'ios' ? VISION_LANGUAGES[script] : TESSERACT_LANGUAGES[script].split('+');
}

export const nativeScanningPorts: ScanningPorts = {
  camera: nativeCamera,
  imageProcessor: nativeImageProcessor,
  imagePicker: {
    async pickImages({ maxCount }) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      const images: ImageFile[] = [];
      // Android's fallback picker ignores selectionLimit.
      for (const { uri } of assets?.slice(0, maxCount) ?? []) {
        images.push(await importCachedImage(decodeURIComponent(uri.replace('file://', ''))));
      }
      return images;
    },
  },
  pdfRenderer: {
    renderPage: ({ path, pageIndex, width, height, masks }) =>
      createImageFile(async outputPath => {
        const pdfPath = nativeFileSystem.getAbsolutePath(path);
        const maskTuples = masks.map(mask => [mask.x, mask.y, mask.width, mask.height]);
        await imagingModule.renderPdfPage(
          pdfPath,
          outputPath,
          pageIndex,
          width,
          height,
          maskTuples,
        );
        return { width, height };
      }),
  },
  textRecognizer: {
    async listScripts() {
      const supportedLanguages = await imagingModule.listRecognitionLanguages();
      return RECOGNITION_SCRIPTS.filter(script =>
        getLanguages(script).every(language => supportedLanguages.includes(language)),
      );
    },
    recognizeLines: (path, script) =>
      imagingModule.recognizeLines(nativeFileSystem.getAbsolutePath(path), getLanguages(script)),
  },
};
