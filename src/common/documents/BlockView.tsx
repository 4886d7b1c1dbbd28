import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type {
  Block,
  ImageBlock,
  LabelValuesBlock,
  LetterHeadBlock,
  ListBlock,
  QrBillBlock,
} from '../../domain/document/DocumentModel';
import { getListMarker } from '../../domain/document/getPlainText';
import { Icon } from '../../ui/Icon';
import { Column, Divider, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';
import { RichTextView } from './RichTextView';
import { TableView } from './TableView';

const HEADING_VARIANTS = { 1: 'title', 2: 'heading', 3: 'label' } as const;
const IMAGE_POINTS_PER_MM = 3;

/** Shows one block of a document model. */
export function BlockView({ block }: { block: Block }) {
  switch (block.type) {
    case 'heading':
      return (
        <Text role="heading" variant={HEADING_VARIANTS[block.level]}>
          {block.text}
        </Text>
      );
    case 'paragraph':
      return block.isNote ? (
        <RichTextView text={block.text} variant="caption" color="secondaryText" />
      ) : (
        <RichTextView text={block.text} />
      );
    case 'list':
      return <ListView list={block} />;
    case 'table':
      return <TableView {...block} />;
    case 'labelValues':
      return <LabelValuesView {...block} />;
    case 'letterHead':
      return <LetterHeadView {...block} />;
    case 'signatures':
      return block.captions.map((caption, index) => (
        <SignatureLine key={index} caption={caption} />
      ));
    case 'image':
      return <ImageView {...block} />;
    case 'qrBill':
      return <QrBillView {...block} />;
  }
}

function ListView({ list }: { list: ListBlock }) {
  return (
    <Column gap="xs" style={{ marginLeft: SPACING.lg * (list.depth ?? 0) }}>
      {list.items.map((item, index) => (
        <Row key={index} style={styles.topAligned}>
          {list.style === 'check' ? (
            <Icon name={item.isChecked ? 'square-check' : 'square'} size={22} />
          ) : (
            <Text>{getListMarker(list, index)}</Text>
          )}
          <RichTextView text={item.text} style={styles.fill} />
        </Row>
      ))}
    </Column>
  );
}

function LabelValuesView({ rows, isTotals }: Omit<LabelValuesBlock, 'type'>) {
  return (
    <Column gap="sm">
      {rows.map(({ label, value }, index) =>
        isTotals ? (
          <Row key={index}>
            <RichTextView text={label} style={styles.fill} />
            <RichTextView text={value} />
          </Row>
        ) : (
          <View key={index}>
            <RichTextView text={label} variant="caption" color="secondaryText" />
            <RichTextView text={value} />
          </View>
        ),
      )}
    </Column>
  );
}

function LetterHeadView({ senderLines, recipientLines, deliveryNote, dateLine }: LetterHeadBlock) {
  return (
    <Column gap="lg">
      <Text variant="caption">{senderLines.join('\n')}</Text>
      <View style={styles.recipient}>
        {deliveryNote !== undefined && <Text variant="label">{deliveryNote}</Text>}
        <Text>{recipientLines.join('\n')}</Text>
      </View>
      <Text style={styles.recipient}>{dateLine}</Text>
    </Column>
  );
}

function QrBillView({ rows }: QrBillBlock) {
  const { t } = useTranslation('invoices');
  return (
    <Column>
      <Divider />
      <Row>
        <Icon name="qr-code" />
        <Text variant="label" style={styles.fill}>
          {t('preview.paymentPart')}
        </Text>
      </Row>
      <LabelValuesView rows={rows} />
    </Column>
  );
}

function SignatureLine({ caption }: { caption: string }) {
  const colors = useColors();
  return (
    <View style={[styles.signature, { borderColor: colors.text }]}>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

function ImageView({ jpegBase64, widthMm, heightMm, description, adjacentRows = [] }: ImageBlock) {
  return (
    <Column>
      <Image
        alt={description}
        source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
        style={{ width: widthMm * IMAGE_POINTS_PER_MM, height: heightMm * IMAGE_POINTS_PER_MM }}
      />
      <LabelValuesView rows={adjacentRows} />
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topAligned: { alignItems: 'flex-start' },
  recipient: { marginLeft: '30%' },
  signature: { width: '75%', marginTop: SPACING.xxl, paddingTop: SPACING.xs, borderTopWidth: 1 },
});
