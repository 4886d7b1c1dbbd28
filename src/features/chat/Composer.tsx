import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { OfflineBadge } from '../../common/research/OfflineBadge';
import { DictationButton } from '../../common/voice/DictationButton';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';
import type { ChatSession } from './answering/ChatSession';
import { AttachButton } from './AttachmentControls';
import type { Draft } from './useDraft';

/** About what fits the context beside the instructions, six passages and the answer. */
const MAX_QUESTION_LENGTH = 5000;

interface ComposerProps {
  session: ChatSession;
  draft: Draft;
  isDisabled: boolean;
  isAnswering: boolean;
}

export function Composer({ session, draft, isDisabled, isAnswering }: ComposerProps) {
  const { t } = useTranslation(['chat', 'common']);
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const { text, isEditing } = draft;
  const isTooLong = text.length > MAX_QUESTION_LENGTH;

  useEffect(() => {
    if (isEditing) inputRef.current?.focus();
  }, [isEditing]);

  return (
    <Column gap="xs">
      {isEditing && (
        <Row>
          <Text variant="caption" color="secondaryText" style={styles.fill}>
            {t('composer.editing')}
          </Text>
          <IconButton icon="x" label={t('common:cancel')} onPress={draft.cancelEditing} />
        </Row>
      )}
      {isTooLong && (
        <Text role="alert" variant="caption" color="accent">
          {t('composer.tooLong', { length: text.length, maxLength: MAX_QUESTION_LENGTH })}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        multiline
        aria-label={t('composer.label')}
        placeholder={t('composer.label')}
        placeholderTextColor={colors.secondaryText}
        readOnly={isDisabled}
        value={text}
        onChangeText={draft.changeText}
        style={[styles.input, { color: colors.text, backgroundColor: colors.surface }]}
      />
      <Row gap="xs" style={styles.buttonRow}>
        <AttachButton session={session} isDisabled={isDisabled || isAnswering} />
        <View style={styles.fill}>
          <OfflineBadge />
        </View>
        <DictationButton value={text} onChangeText={draft.changeText} isDisabled={isDisabled} />
        {isAnswering ? (
          <IconButton
            isPrimary
            icon="square"
            label={t('common:stop')}
            onPress={() => session.stopAnswer()}
          />
        ) : (
          <IconButton
            isPrimary
            icon="arrow-up"
            label={t('composer.send')}
            isDisabled={isDisabled || isTooLong || text.trim() === ''}
            onPress={draft.sendDraft}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttonRow: { marginLeft: -SPACING.md },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.md,
    // On iOS, a multiline input ignores paddingVertical.
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: CORNER_RADIUS,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
