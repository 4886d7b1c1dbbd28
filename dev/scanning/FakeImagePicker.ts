import type { ImageFile, ImagePicker } from '../../src/ports/ScanningPorts';

export class FakeImagePicker implements ImagePicker {
  /** The encoded images that the user selects; none cancels the picker. */
  imagesToPick: Uint8Array[] = [];

  constructor(private readonly importImage: (bytes: Uint8Array) => Promise<ImageFile>) {}

  pickImages({ maxCount }: { maxCount: number }): Promise<ImageFile[]> {
    return Promise.all(this.imagesToPick.slice(0, maxCount).map(this.importImage));
  }
}
