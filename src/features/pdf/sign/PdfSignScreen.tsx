import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, toCalendarDate } from '../../../domain/calendarDate';
import type { PageFrame } from '../../../domain/pdf/pageLayout';
import { findFreeCenter, type Stamp, type StampContent } from '../../../domain/pdf/stamps';
import { clampNumber } from '../../../domain/scanning/geometry';
import type { PdfToolParameters } from '../../../navigation/routes/pdf';
import { useNavigation } from '../../../navigation/useNavigation';
import { useServices } from '../../../services/useServices';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { FixedScreen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createSignedCopy } from '../operations/editPdf';
import { useSaveCopy } from '../useSaveCopy';
import { useDiscardGuard } from '../../../common/useDiscardGuard';
import { PdfViewer } from '../viewer/PdfViewer';
import { usePdfViewport } from '../viewer/usePdfViewport';
import { StampView, TapLayer } from './StampLayer';

// Heights are in points.
const INITIAL_HEIGHTS = { signature: 44, text: 12 };
const MIN_HEIGHT = 6;
const MAX_HEIGHT = 160;
const SIZE_STEP = 1.15;

export function PdfSignScreen({ pdf, title, onSaved }: PdfToolParameters) {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const saveCopy = useSaveCopy(onSaved);
  const viewport = usePdfViewport(pdf.pageSizes);
  const [stamps, setStamps] = useState<Stamp[]>([]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const selectedStamp = stamps[selectedIndex];
  useDiscardGuard(stamps.length > 0);

  function addStamp(content: StampContent) {
    const pageIndex = viewport.currentIndex;
    const pageStamps = stamps.filter(stamp => stamp.pageIndex === pageIndex);
    const center = findFreeCenter(viewport.getFocusPoint(), pageStamps);
    setStamps([
      ...stamps,
      { ...content, pageIndex, center, height: INITIAL_HEIGHTS[content.type] },
    ]);
    setSelectedIndex(stamps.length);
  }

  function addSignature() {
    navigation.openRoute({
      name: 'signaturePad',
      onSigned: signature => addStamp({ type: 'signature', signature }),
    });
  }

  async function addText() {
    const text = await dialogs.promptText({
      title: t('sign.text'),
      label: t('form.value'),
      confirmLabel: t('sign.insert'),
    });
    if (text !== null) addStamp({ type: 'text', text });
  }

  function addDate() {
    addStamp({ type: 'text', text: formatDate(toCalendarDate(services.clock.getTimeMs())) });
  }

  function updateStamp(
    stampIndex: number,
    fields: Partial<Pick<Stamp, 'pageIndex' | 'center' | 'height'>>,
  ) {
    setStamps(current =>
      current.map((stamp, index) => (index === stampIndex ? { ...stamp, ...fields } : stamp)),
    );
  }

  function resizeStamp(height: number) {
    updateStamp(selectedIndex, { height: clampNumber(height, MIN_HEIGHT, MAX_HEIGHT) });
  }

  function removeStamp() {
    setStamps(stamps.filter(stamp => stamp !== selectedStamp));
    setSelectedIndex(stamps.length - 2);
  }

  function saveStamps() {
    const isSigned = stamps.some(stamp => stamp.type === 'signature');
    return saveCopy(t(isSigned ? 'sign.copyTitle' : 'form.copyTitle', { title }), () =>
      createSignedCopy(services, pdf, stamps),
    );
  }

  function renderStamps({ pageIndex, ...frameSize }: PageFrame) {
    const scale = frameSize.width / (pdf.pageSizes[pageIndex] ?? frameSize).width;
    const renderStamp = (stamp: Stamp, index: number) => (
      <StampView
        key={index}
        stamp={stamp}
        frameSize={frameSize}
        scale={scale}
        isSelected={index === selectedIndex}
        onMove={center => updateStamp(index, { center })}
        onDragChange={isActive => {
          setSelectedIndex(index);
          setIsDragging(isActive);
        }}
      />
    );
    return (
      <>
        <TapLayer
          frameSize={frameSize}
          onTap={center => updateStamp(selectedIndex, { pageIndex, center })}
        />
        {stamps.map((stamp, index) => stamp.pageIndex === pageIndex && renderStamp(stamp, index))}
      </>
    );
  }

  return (
    <FixedScreen
      title={t('sign.title')}
      toolbar={
        <Row isWrapping>
          <Chip icon="signature" label={t('sign.signature')} onPress={addSignature} />
          <Chip icon="type" label={t('sign.text')} onPress={addText} />
          <Chip label={t('sign.date')} onPress={addDate} />
        </Row>
      }
      footer={
        selectedStamp ? (
          <>
            <Row gap="xs">
              <Text variant="caption" color="secondaryText" style={{ flex: 1 }}>
                {t('sign.hint')}
              </Text>
              <IconButton
                icon="minus"
                label={t('sign.smaller')}
                onPress={() => resizeStamp(selectedStamp.height / SIZE_STEP)}
              />
              <IconButton
                icon="plus"
                label={t('sign.larger')}
                onPress={() => resizeStamp(selectedStamp.height * SIZE_STEP)}
              />
              <IconButton icon="trash-2" label={tCommon('remove')} onPress={removeStamp} />
            </Row>
            <Button label={t('saveCopy')} onPress={saveStamps} />
          </>
        ) : (
          <Button icon="signature" label={t('sign.draw')} onPress={addSignature} />
        )
      }
    >
      <PdfViewer
        pdf={pdf}
        viewport={viewport}
        isScrollEnabled={!isDragging}
        renderOverlay={renderStamps}
      />
    </FixedScreen>
  );
}
