import { Row } from '../../ui/Layout';
import { Text, type TextProps } from '../../ui/Text';

interface AmountRowProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  amount: string;
}

export function AmountRow({ label, amount, ...textProps }: AmountRowProps) {
  return (
    <Row accessible aria-label={`${label}: ${amount}`}>
      <Text {...textProps} style={{ flex: 1 }}>
        {label}
      </Text>
      <Text {...textProps}>{amount}</Text>
    </Row>
  );
}
