import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SAMPLE_PAYMENT_ORDER } from './samples';

interface PreviewViewfinderProps {
  mode: 'photo' | 'qr-code';
  onScanSample: () => void;
}

/** What the preview shows instead of a camera image. */
export function PreviewViewfinder({ mode, onScanSample }: PreviewViewfinderProps) {
  return (
    <View style={styles.viewfinder}>
      {mode === 'photo' ? (
        <Text style={[styles.page, styles.letter]}>{SAMPLE_PAYMENT_ORDER}</Text>
      ) : (
        <Pressable role="button" onPress={onScanSample}>
          <Text style={styles.page}>Scan a sample QR bill</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#3B342C',
  },
  page: { padding: 22, backgroundColor: 'white', color: 'black' },
  letter: { width: 270, height: 382, fontSize: 7, lineHeight: 11 },
});
