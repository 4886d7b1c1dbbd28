import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createPathData, createSignature, type Signature } from '../../../domain/pdf/stamps';
import { clampNumber, type Point } from '../../../domain/scanning/geometry';
import { useNavigation } from '../../../navigation/useNavigation';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/Layout';
import { FixedScreen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING, useColors } from '../../../ui/theme';
import { PAPER_COLORS } from '../paperColors';
import { useDragGesture } from '../viewer/useDragGesture';
import { SignatureGraphic } from './StampLayer';

const PAD_HEIGHT = 190;

export function SignaturePadScreen({ onSigned }: { onSigned: (signature: Signature) => void }) {
  const { t } = useTranslation('pdf');
  const navigation = useNavigation();
  const colors = useColors();
  const [padWidth, setPadWidth] = useState(useWindowDimensions().width);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const dragHandlers = useDragGesture({
    onStart: point => setStrokes(current => [...current, [point]]),
    onMove({ x, y }) {
      const point = { x: clampNumber(x, 0, padWidth), y: clampNumber(y, 0, PAD_HEIGHT) };
      setStrokes(current => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
    },
  });
  const isEmpty = strokes.length === 0;

  function insertSignature() {
    navigation.goBack();
    onSigned(createSignature(strokes));
  }

  const padSize = { width: padWidth, height: PAD_HEIGHT };
  return (
    <FixedScreen
      title={t('sign.signature')}
      actions={
        <IconButton
          icon="eraser"
          label={t('sign.clear')}
          isDisabled={isEmpty}
          onPress={() => setStrokes([])}
        />
      }
      footer={<Button label={t('sign.insert')} isDisabled={isEmpty} onPress={insertSignature} />}
    >
      {/* The pad is outside the ScrollView, which would take over a vertical stroke. */}
      <Column style={styles.content}>
        <Text variant="label">{t('sign.pad')}</Text>
        <View
          {...dragHandlers}
          accessible
          aria-label={t('sign.pad')}
          onLayout={event => setPadWidth(event.nativeEvent.layout.width)}
          style={[styles.pad, { borderColor: colors.border }]}
        >
          <SignatureGraphic
            signature={{ ...padSize, pathData: createPathData(strokes) }}
            size={padSize}
          />
        </View>
        <ScrollView>
          <Banner tone="warning" text={t('sign.notice')} />
        </ScrollView>
      </Column>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  pad: {
    height: PAD_HEIGHT,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: PAPER_COLORS.paper,
  },
});
