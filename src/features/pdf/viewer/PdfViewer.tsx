import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { usePageNumberPrompt } from '../../../common/pdf/PageToolbar';
import type { OpenedPdf } from '../../../domain/pdf/OpenedPdf';
import type { PageFrame } from '../../../domain/pdf/pageLayout';
import type { NormalizedRectangle, Size } from '../../../domain/scanning/geometry';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { SCREEN_MARGIN, SPACING, useColors } from '../../../ui/theme';
import { PdfPageImage } from './PdfPageImage';
import type { PdfViewport } from './usePdfViewport';
import { usePinchGesture } from './usePinchGesture';

const ZOOM_STEP = 1.6;
/** This many pages on each side of the visible ones stay mounted and keep their image. */
const RETAINED_PAGE_COUNT = 1;

interface PdfViewerProps {
  pdf: OpenedPdf;
  viewport: PdfViewport;
  isScrollEnabled?: boolean;
  /** Renders a tool's layer over a page. */
  renderOverlay?: (frame: PageFrame) => ReactNode;
}

/** Returns the style that positions a view of an overlay on box. */
export function getBoxStyle(box: NormalizedRectangle, { width, height }: Size) {
  return {
    position: 'absolute',
    left: box.x * width,
    top: box.y * height,
    width: box.width * width,
    height: box.height * height,
  } as const;
}

export function PdfViewer({
  pdf,
  viewport,
  isScrollEnabled = true,
  renderOverlay,
}: PdfViewerProps) {
  const { t } = useTranslation('pdf');
  const colors = useColors();
  const { scale, isPinching, handlers } = usePinchGesture(viewport.multiplyZoom);
  const { layout, firstIndex, lastIndex } = viewport;
  const scrollProps = {
    scrollEnabled: isScrollEnabled && !isPinching,
    scrollEventThrottle: 32,
    nestedScrollEnabled: true,
  };

  function renderPage(frame: PageFrame) {
    const { pageIndex, x, y, width, height } = frame;
    const label = `${t('page', { pageNumber: pageIndex + 1 })}. ${pdf.pageTexts[pageIndex]}`;
    return (
      <View key={pageIndex} style={{ position: 'absolute', left: x, top: y, width, height }}>
        <View accessible role="img" aria-label={label}>
          <PdfPageImage
            pdf={pdf}
            pageIndex={pageIndex}
            width={width}
            height={height}
            isVisible={pageIndex >= firstIndex && pageIndex <= lastIndex}
          />
        </View>
        {renderOverlay?.(frame)}
      </View>
    );
  }

  return (
    <>
      <View
        {...handlers}
        onLayout={event => viewport.setSize(event.nativeEvent.layout)}
        style={[styles.viewport, { backgroundColor: colors.pressed }]}
      >
        <Animated.View style={[styles.fill, { transform: [{ scale }] }]}>
          <ScrollView
            {...scrollProps}
            horizontal
            bounces={false}
            ref={viewport.horizontalRef}
            onScroll={event => viewport.trackOffset({ x: event.nativeEvent.contentOffset.x })}
          >
            <ScrollView
              {...scrollProps}
              ref={viewport.verticalRef}
              style={{ width: layout.width }}
              onScroll={event => viewport.trackOffset({ y: event.nativeEvent.contentOffset.y })}
              onContentSizeChange={viewport.applyZoomOffset}
            >
              <View style={{ height: layout.height }}>
                {layout.frames
                  .slice(
                    Math.max(0, firstIndex - RETAINED_PAGE_COUNT),
                    lastIndex + RETAINED_PAGE_COUNT + 1,
                  )
                  .map(renderPage)}
              </View>
            </ScrollView>
          </ScrollView>
        </Animated.View>
      </View>
      <ViewerControls viewport={viewport} />
    </>
  );
}

function ViewerControls({ viewport }: { viewport: PdfViewport }) {
  const { t } = useTranslation('pdf');
  const promptPageIndex = usePageNumberPrompt();
  const pageCount = viewport.layout.frames.length;

  async function goToPage() {
    const pageIndex = await promptPageIndex(t('viewer.goToPage'), pageCount);
    if (pageIndex !== null) viewport.scrollToPage(pageIndex);
  }

  return (
    <Row style={styles.controls}>
      <Chip
        label={t('pageOf', { pageNumber: viewport.currentIndex + 1, pageCount })}
        onPress={goToPage}
      />
      <View style={styles.fill} />
      <IconButton
        icon="zoom-out"
        label={t('viewer.zoomOut')}
        isDisabled={!viewport.canZoomOut}
        onPress={() => viewport.multiplyZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="zoom-in"
        label={t('viewer.zoomIn')}
        isDisabled={!viewport.canZoomIn}
        onPress={() => viewport.multiplyZoom(ZOOM_STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  controls: { paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.sm },
});
