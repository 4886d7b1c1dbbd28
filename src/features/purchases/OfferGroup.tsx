import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../common/purchases/useEntitlement';
import { isPassUsed } from '../../domain/entitlement/entitlement';
import type { Offer } from '../../ports/EntitlementService';
import { RadioIndicator } from '../../ui/ChoiceRows';
import { Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DISABLED_OPACITY, SPACING, useColors } from '../../ui/theme';

interface OfferGroupProps {
  title: string;
  offers: Offer[];
  selectedOffer: Offer | undefined;
  onSelect: (productId: string) => void;
}

export function OfferGroup({ title, offers, selectedOffer, onSelect }: OfferGroupProps) {
  if (offers.length === 0) return null;
  return (
    <Section title={title}>
      {offers.map(offer => (
        <OfferRow
          key={offer.productId}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer.productId)}
        />
      ))}
    </Section>
  );
}

interface OfferRowProps {
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

function OfferRow({ offer: { type, displayPrice }, isSelected, onPress }: OfferRowProps) {
  const { t } = useTranslation('purchases');
  const colors = useColors();
  const isUsed = isPassUsed(useEntitlement().entitlement, type);
  const name = t(`products.${type}.name`);
  const description = isUsed ? t('paywall.passUsed') : t(`products.${type}.term`);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${displayPrice}, ${description}`}
      disabled={isUsed}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { borderColor: colors.divider },
        (pressed || isUsed) && styles.dimmed,
      ]}
    >
      <RadioIndicator isSelected={isSelected} />
      <View style={styles.texts}>
        <Row style={styles.titleRow}>
          <Text style={styles.name}>{name}</Text>
          <Text variant="heading">{displayPrice}</Text>
        </Row>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
  titleRow: { alignItems: 'flex-start' },
  name: { flex: 1, fontWeight: '500' },
  dimmed: { opacity: DISABLED_OPACITY },
});
