import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { type ColorName, CORNER_RADIUS, SPACING, useColors } from './theme';

const TONES = {
  info: { icon: 'info', fill: 'surface', iconColor: 'secondaryText', textColor: 'text' },
  success: { icon: 'circle-check', fill: 'surface', iconColor: 'success', textColor: 'text' },
  warning: {
    icon: 'triangle-alert',
    fill: 'warningSurface',
    iconColor: 'warningText',
    textColor: 'warningText',
  },
  error: { icon: 'circle-alert', fill: 'accentSurface', iconColor: 'accent', textColor: 'text' },
} satisfies Record<
  string,
  { icon: IconName; fill: ColorName; iconColor: ColorName; textColor: ColorName }
>;

interface BannerProps {
  text: string;
  title?: string;
  tone?: keyof typeof TONES;
  /** Follows the text: usually a link Button. */
  children?: ReactNode;
}

export function Banner({ text, title, tone = 'info', children }: BannerProps) {
  const colors = useColors();
  const { icon, fill, iconColor, textColor } = TONES[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={iconColor} size={20} />
      <Column gap="xs" style={styles.content}>
        <Column gap="xs" accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Text variant="label" color={textColor}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" color={textColor} style={styles.text}>
            {text}
          </Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: CORNER_RADIUS },
  content: { flex: 1 },
  text: { fontWeight: '400' },
});
