import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export interface Figure {
  label: string;
  value: string;
  note?: string;
}

/** The figure that the user came for. */
export function Headline({ label, value, note }: Figure) {
  return (
    <Column gap="xs" accessible>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <Text variant="display">{value}</Text>
      {note !== undefined && <Text variant="heading">{note}</Text>}
    </Column>
  );
}
