import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { SPACING } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <Column style={{ paddingVertical: SPACING.xxl }}>
      <Icon name={icon} color="secondaryText" size={32} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondaryText">{text}</Text>
      {children}
    </Column>
  );
}
