import { Fragment } from 'react';
import type { Figure } from '../../common/calculators/Headline';
import { Column, Divider } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function FigureList({ figures }: { figures: readonly Figure[] }) {
  return (
    <Column gap="sm">
      {figures.map(({ label, value, note }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Column gap="xs" accessible>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
            <Text>{value}</Text>
            {note !== undefined && <Text color="secondaryText">{note}</Text>}
          </Column>
        </Fragment>
      ))}
    </Column>
  );
}
