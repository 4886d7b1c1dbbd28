import BlobUtil from 'react-native-blob-util';
import { type Image, Images } from 'react-native-nitro-image';
import type { Size } from '../../domain/scanning/geometry';
import { TEMPORARY_DIRECTORY } from '../../ports/FileSystem';
import {
  type Bitmap,
  type ImageFile,
  type ImageProcessor,
  MAX_IMAGE_SIDE_LENGTH,
} from '../../ports/ScanningPorts';
import { nativeCryptography } from '../nativeCryptography';
import { nativeFileSystem, prepareDestination } from '../nativeFileSystem';
import { imagingModule } from './imagingModule';

/** Passes the absolute path of a new temporary file to writeImage. */
export async function createImageFile(
  writeImage: (outputPath: string) => Promise<Size>,
): Promise<ImageFile> {
  const path = `${TEMPORARY_DIRECTORY}/${nativeCryptography.createUuid()}.jpg`;
  return { path, ...(await writeImage(await prepareDestination(path))) };
}

/** Converts the cache file of the camera or the picker, then removes it with its EXIF metadata. */
export async function importCachedImage(absolutePath: string): Promise<ImageFile> {
  try {
    return await createImageFile(outputPath =>
      imagingModule.convertImage(absolutePath, outputPath, 0, MAX_IMAGE_SIDE_LENGTH),
    );
  } finally {
    await BlobUtil.fs.unlink(absolutePath);
  }
}

export async function readBitmap(image: Image): Promise<Bitmap> {
  const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync();
  const data = new Uint8Array(buffer);
  if (/^[RGB]{3}[AX]$/.test(pixelFormat)) return { width, height, data };
  // The images are opaque, so a shift by one byte gives each pixel the equal alpha of the next.
  if (/^[AX][RGB]{3}$/.test(pixelFormat)) return { width, height, data: data.copyWithin(0, 1) };
  throw new Error(`Unsupported pixelFormat ${pixelFormat}`);
}

export const nativeImageProcessor: ImageProcessor = {
  convertImage: (path, { rotationDegrees, maxSideLength }) =>
    createImageFile(outputPath =>
      imagingModule.convertImage(
        nativeFileSystem.getAbsolutePath(path),
        outputPath,
        rotationDegrees,
        maxSideLength,
      ),
    ),
  async readPixels(path, { x, y, width, height }) {
    const image = await Images.loadFromFileAsync(nativeFileSystem.getAbsolutePath(path));
    try {
      const region = await image.cropAsync(x, y, x + width, y + height);
      // On iOS a crop can share the whole image's buffer. Resizing draws it into one of its own.
      return await readBitmap(await region.resizeAsync(width, height));
    } finally {
      image.dispose();
    }
  },
};
