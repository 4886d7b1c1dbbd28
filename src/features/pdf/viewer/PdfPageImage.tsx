import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { getImageSize } from '../../../common/pdf/pageImages';
import { logError } from '../../../common/logError';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { Size } from '../../../domain/scanning/geometry';
import { useServices } from '../../../services/useServices';
import { Banner } from '../../../ui/Banner';
import { PAPER_COLORS } from '../paperColors';

/** Sizes are rounded up to this step, so that a small change of zoom renders nothing. */
const SIDE_LENGTH_STEP = 400;
const MAX_SIDE_LENGTH = 3200;

/** A page that has scrolled away before its turn is not rendered at all. */
const runExclusively = pLimit(1);

interface PdfPageImageProps extends Size {
  pdf: OpenedPdf;
  pageIndex: number;
  /** While false, the page keeps the image that it has and renders no new one. */
  isVisible?: boolean;
}

export function PdfPageImage({
  pdf,
  pageIndex,
  width,
  height,
  isVisible = true,
}: PdfPageImageProps) {
  const { t } = useTranslation('pdf');
  const { fileSystem, pdfRenderer } = useServices();
  const [image, setImage] = useState<{ path: string; uri: string; sideLength: number }>();
  const [hasFailed, setHasFailed] = useState(false);
  const pixelLength = PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height));
  const sideLength = Math.min(
    MAX_SIDE_LENGTH,
    Math.ceil(pixelLength / SIDE_LENGTH_STEP) * SIDE_LENGTH_STEP,
  );
  const needsImage = isVisible && sideLength > (image?.sideLength ?? 0);
  const pageSize = pdf.pageSizes[pageIndex];

  useEffect(() => {
    if (!needsImage || !pageSize) return;
    let isCancelled = false;
    runExclusively(async () => {
      if (isCancelled) return;
      const { path } = await pdfRenderer.renderPage({
        path: pdf.renderPath,
        pageIndex,
        ...getImageSize(pageSize, sideLength),
        masks: [],
      });
      const uri = await fileSystem.getFileUri(path);
      if (isCancelled) await fileSystem.removePath(path);
      else setImage({ path, uri, sideLength });
    }).catch((error: unknown) => {
      if (isCancelled) return;
      logError(error);
      setHasFailed(true);
    });
    return () => {
      isCancelled = true;
    };
  }, [fileSystem, needsImage, pageIndex, pageSize, pdf.renderPath, pdfRenderer, sideLength]);

  useEffect(
    () => image && (() => void fileSystem.removePath(image.path).catch(logError)),
    [fileSystem, image],
  );

  return (
    <View style={[styles.page, { width, height }]}>
      {image && (
        <Image
          source={{ uri: image.uri }}
          resizeMode="stretch"
          fadeDuration={0}
          style={{ width, height }}
        />
      )}
      {hasFailed && !image && <Banner tone="error" text={t('viewer.renderFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: PAPER_COLORS.paper, overflow: 'hidden' },
});
