import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../common/useCopyText';
import { formatExpression } from '../../domain/arithmetic/editExpression';
import { evaluateExpression } from '../../domain/arithmetic/evaluateExpression';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import type { DisplayState } from './useCalculator';

/** Longer expressions are set smaller, so that they fit a 320-point screen. */
const MAX_LARGE_TEXT_LENGTH = 15;

/** The expression, and under it its running result or its error. */
export function Display({ expression, status, previousResult }: DisplayState) {
  const { t } = useTranslation('calculator');
  const copyText = useCopyText();
  const evaluation = evaluateExpression(expression, previousResult);
  const result = 'value' in evaluation ? evaluation.value.toFixed() : null;
  const text = formatExpression(expression) || '0';
  const hasError = status !== 'editing' && status !== 'result';
  return (
    <View style={styles.display}>
      <Text
        aria-label={t('display', { expression: text })}
        aria-live="polite"
        variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'title' : 'display'}
        style={styles.number}
      >
        {text}
      </Text>
      <Row style={styles.resultRow}>
        {result !== null && (
          <IconButton icon="copy" label={t('copyResult')} onPress={() => copyText(result)} />
        )}
        {hasError ? (
          <Text role="alert" color="accent" style={[styles.number, styles.result]}>
            {t(`errors.${status}`)}
          </Text>
        ) : (
          <Text color="secondaryText" style={[styles.number, styles.result]}>
            {result !== null && result !== expression ? `= ${formatExpression(result)}` : ''}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 3, justifyContent: 'flex-end' },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  resultRow: { minHeight: MIN_TOUCH_SIZE },
  result: { flex: 1 },
});
