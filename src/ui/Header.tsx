import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from './theme';

/** The stack provides the action of the header's back button. A home tab has none. */
export const BackActionContext = createContext<(() => void) | undefined>(undefined);

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons at the trailing edge. */
  actions?: ReactNode;
  /** Gives a screen outside the stack a back button. */
  onBack?: () => void;
}

export function Header({ title, subtitle, actions, onBack }: HeaderProps) {
  const { t } = useTranslation('common');
  const stackBackAction = useContext(BackActionContext);
  const goBack = onBack ?? stackBackAction;
  return (
    <View style={[styles.header, !goBack && styles.rootHeader]}>
      {goBack && <IconButton icon="arrow-left" label={t('back')} onPress={goBack} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={goBack ? 'heading' : 'display'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
  },
  rootHeader: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    minHeight: 64,
  },
  titles: { flex: 1, paddingRight: SPACING.sm },
});
