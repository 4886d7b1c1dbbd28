import { Image, Text as NativeText, ScrollView, StyleSheet, View } from 'react-native';
import type {
  Block,
  ImageBlock,
  LabelValuesBlock,
  LetterHeadBlock,
  ListBlock,
  RichText,
  TableBlock,
} from '../../domain/document/DocumentModel';
import { getListMarker } from '../../domain/document/getPlainText';
import { toBoldText, toTextRuns } from '../../domain/document/richText';
import { Icon } from '../../ui/Icon';
import { Column, Divider, Row } from '../../ui/Layout';
import { Text, type TextProps } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';

const HEADING_VARIANTS = { 1: 'title', 2: 'heading', 3: 'label' } as const;
/** A table whose columns would be narrower scrolls sideways. */
const MIN_COLUMN_WIDTH = 72;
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
  }
}

function RichTextView({ text, ...textProps }: TextProps & { text: RichText }) {
  return (
    <Text selectable {...textProps}>
      {toTextRuns(text).map((run, index) => (
        <NativeText key={index} style={[run.isBold && styles.bold, run.isItalic && styles.italic]}>
          {run.text}
        </NativeText>
      ))}
    </Text>
  );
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

function TableView({ columns, rows }: TableBlock) {
  const headerCells = columns.map(column => toBoldText(column.header));
  const width = (MIN_COLUMN_WIDTH + SPACING.sm) * (columns.length + 1);
  return (
    <ScrollView horizontal contentContainerStyle={styles.growing}>
      <View style={[styles.growing, { width }]}>
        {[headerCells, ...rows].map((cells, rowIndex) => (
          <View key={rowIndex}>
            <Row style={[styles.topAligned, styles.tableRow]}>
              {columns.map(({ weight = 1, alignment }, index) => (
                <RichTextView
                  key={index}
                  variant="caption"
                  text={cells[index] ?? ''}
                  style={{ flexGrow: weight, width: MIN_COLUMN_WIDTH, textAlign: alignment }}
                />
              ))}
            </Row>
            <Divider />
          </View>
        ))}
      </View>
    </ScrollView>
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
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  topAligned: { alignItems: 'flex-start' },
  tableRow: { paddingVertical: SPACING.sm },
  recipient: { marginLeft: '30%' },
  signature: { width: '75%', marginTop: SPACING.xxl, paddingTop: SPACING.xs, borderTopWidth: 1 },
});
