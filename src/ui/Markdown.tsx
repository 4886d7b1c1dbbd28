import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { memo, type ReactNode, useMemo } from 'react';
import { Text as NativeText, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { CORNER_RADIUS, SPACING, useColors } from './theme';

/**
 * Renders model output. Links, images and HTML appear as plain text, because opening an address
 * that the model wrote could send the user's text to a server.
 */
export function Markdown({ text }: { text: string }) {
  const tokens = useMemo(() => lexer(text, { gfm: true, breaks: true }), [text]);
  return <Column>{renderBlocks(tokens)}</Column>;
}

function renderBlocks(tokens: Token[]): ReactNode {
  // Token also covers extensions, of which none is registered.
  return (tokens as MarkedToken[]).map((token, index) => <Block key={index} token={token} />);
}

/** Compared by source text, so that streaming renders only the last block again. */
const Block = memo(BlockContent, (previous, next) => previous.token.raw === next.token.raw);

function BlockContent({ token }: { token: MarkedToken }) {
  const colors = useColors();
  switch (token.type) {
    case 'space':
    case 'def':
    case 'checkbox':
      return null;
    case 'hr':
      return <Divider />;
    case 'heading':
      return (
        <Text selectable role="heading" variant="heading">
          {renderSpans(token.tokens)}
        </Text>
      );
    case 'code':
      return (
        <View style={[styles.codeBlock, { backgroundColor: colors.surface }]}>
          <Text selectable variant="caption" style={styles.codespan}>
            {token.text}
          </Text>
        </View>
      );
    case 'blockquote':
      return (
        <Column style={[styles.quote, { borderColor: colors.divider }]}>
          {renderBlocks(token.tokens)}
        </Column>
      );
    case 'list':
      return <List list={token} />;
    case 'table':
      return <Table table={token} />;
    default:
      return <Text selectable>{renderSpans([token])}</Text>;
  }
}

function List({ list }: { list: Tokens.List }) {
  return (
    <Column gap="xs">
      {list.items.map((item, index) => (
        <Row key={index} style={styles.topAligned}>
          <Text>{getListMarker(item)}</Text>
          <Column gap="xs" style={styles.fill}>
            {renderBlocks(item.tokens)}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** Keeps the written number: renumbering would change German dates such as "31. März". */
function getListMarker(item: Tokens.ListItem): string {
  if (item.task) return item.checked ? '✓' : '○';
  return /^\s*(\d+[.)])/.exec(item.raw)?.[1] ?? '•';
}

function Table({ table }: { table: Tokens.Table }) {
  const colors = useColors();
  return (
    <ScrollView horizontal style={styles.table}>
      <View>
        {[table.header, ...table.rows].map((cells, rowIndex) => (
          <Row key={rowIndex} gap="md" style={[styles.tableRow, { borderColor: colors.divider }]}>
            {cells.map((cell, columnIndex) => (
              <Text key={columnIndex} style={[styles.tableCell, cell.header && styles.strong]}>
                {renderSpans(cell.tokens)}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}

function renderSpans(tokens: Token[]): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => {
    if (token.type === 'br') return '\n';
    const content = renderSpanContent(token);
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
      case 'codespan':
        return (
          <NativeText key={index} style={styles[token.type]}>
            {content}
          </NativeText>
        );
      default:
        return content;
    }
  });
}

function renderSpanContent(token: MarkedToken): ReactNode {
  if ('tokens' in token && token.tokens) return renderSpans(token.tokens);
  return 'text' in token ? token.text : null;
}

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  codespan: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  codeBlock: { padding: SPACING.md, borderRadius: CORNER_RADIUS },
  quote: { borderLeftWidth: 2, paddingLeft: SPACING.md },
  topAligned: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  table: { flexGrow: 0 },
  tableRow: {
    alignItems: 'flex-start',
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tableCell: { width: 150 },
});
