import type { DocumentModel } from '../../domain/document/DocumentModel';
import { Column, Divider } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { BlockView } from './BlockView';

/** Shows a document as a sheet whose text reflows to the screen's width. */
export function DocumentPreview({ model }: { model: DocumentModel }) {
  const colors = useColors();
  return (
    <Column
      accessibilityLanguage={model.language}
      style={{
        padding: SPACING.lg,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: CORNER_RADIUS,
      }}
    >
      {model.pageHeader !== undefined && (
        <>
          <Text variant="label">{model.pageHeader}</Text>
          <Divider />
        </>
      )}
      {model.blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </Column>
  );
}
