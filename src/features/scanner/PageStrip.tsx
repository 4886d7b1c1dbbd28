import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, Pressable, StyleSheet } from 'react-native';
import { logError } from '../../common/logError';
import type { ScanPage } from '../../domain/scanning/scan';
import { useServices } from '../../services/useServices';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';
import { getPagePath } from '../../common/pdf/scanStorage';

/** Fills its parent. */
export function PageImage({ documentId, page }: { documentId: string; page: ScanPage }) {
  const { fileSystem } = useServices();
  const path = getPagePath(documentId, page);
  const [uri, setUri] = useState<string>();
  useEffect(() => void fileSystem.getFileUri(path).then(setUri, logError), [fileSystem, path]);
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" resizeMethod="resize" style={styles.image} />
  ) : null;
}

interface PageStripProps {
  documentId: string;
  pages: readonly ScanPage[];
  height: number;
  selectedIndex?: number | null;
  onPress: (pageIndex: number) => void;
}

export function PageStrip({ documentId, pages, height, selectedIndex, onPress }: PageStripProps) {
  const { t } = useTranslation('pdf');
  const colors = useColors();
  return (
    <FlatList
      horizontal
      data={pages}
      keyExtractor={page => page.fileName}
      initialNumToRender={6}
      windowSize={3}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      renderItem={({ item: page, index }) => (
        <Pressable
          role="button"
          aria-label={t('page', { pageNumber: index + 1 })}
          aria-selected={index === selectedIndex}
          onPress={() => onPress(index)}
          style={({ pressed }) => ({
            height,
            width: Math.max(MIN_TOUCH_SIZE, (height * page.width) / page.height),
            borderWidth: index === selectedIndex ? 2 : 1,
            borderColor: index === selectedIndex ? colors.accent : colors.border,
            opacity: pressed ? 0.65 : 1,
          })}
        >
          <PageImage documentId={documentId} page={page} />
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  strip: { flexGrow: 0 },
  stripContent: { gap: SPACING.sm },
});
