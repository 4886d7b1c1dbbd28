import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { TableBlock } from '../../domain/document/DocumentModel';
import { toBoldText } from '../../domain/document/richText';
import { Button } from '../../ui/Button';
import { Column, Divider, Row } from '../../ui/Layout';
import { SPACING } from '../../ui/theme';
import { RichTextView } from './RichTextView';

/** A table whose columns would be narrower scrolls sideways. */
const MIN_COLUMN_WIDTH = 72;
const TABLE_PAGE_SIZE = 50;

export function TableView(table: TableBlock) {
  const { t } = useTranslation('invoices');
  const [rowCount, setRowCount] = useState(TABLE_PAGE_SIZE);
  const hiddenCount = table.rows.length - rowCount;
  const Table = isPriceList(table) ? PriceList : ScrollingTable;
  return (
    <View>
      <Table {...table} rows={table.rows.slice(0, rowCount)} />
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('lines.showMore', { hiddenCount })}
          onPress={() => setRowCount(rowCount + TABLE_PAGE_SIZE)}
        />
      )}
    </View>
  );
}

function ScrollingTable({ columns, rows }: TableBlock) {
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

/** A price list has a description and three or four right-aligned figures. */
function isPriceList({ columns: [, ...figureColumns] }: TableBlock): boolean {
  return (
    [3, 4].includes(figureColumns.length) &&
    figureColumns.every(column => column.alignment === 'right')
  );
}

/** Sets the figures under their description, so that the amounts fit a phone's width. */
function PriceList({ columns, rows }: TableBlock) {
  const headerCells = columns.map(column => toBoldText(column.header));
  return [headerCells, ...rows].map(([description = '', ...figures], rowIndex) => (
    <View key={rowIndex}>
      <Column gap="xs" style={styles.tableRow}>
        <RichTextView variant="caption" text={description} />
        <Row gap="xs" style={styles.topAligned}>
          {figures.map((figure, index) => (
            <RichTextView
              key={index}
              variant="caption"
              text={figure}
              style={{ flex: columns[index + 1]?.weight ?? 1, textAlign: 'right' }}
            />
          ))}
        </Row>
      </Column>
      <Divider />
    </View>
  ));
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  topAligned: { alignItems: 'flex-start' },
  tableRow: { paddingVertical: SPACING.sm },
});
