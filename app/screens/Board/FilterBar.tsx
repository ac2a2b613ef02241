import { useNavigation } from '@react-navigation/native';
import { listLotConditions } from '@ruisetu/domain/matching';
import { PRODUCTS } from '@ruisetu/domain/product';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Pill } from '../../components/ui';
import { resetFilters, useFilterStore } from '../../stores/filterStore';
import { colors, spacing } from '../../theme';

export function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const filters = useFilterStore();
  // Counts the filters that have no pill of their own.
  const hiddenCount = listLotConditions({
    ...filters,
    product: null,
    isVerifiedOnly: false,
  }).length;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <Pill
        icon="options-outline"
        label={hiddenCount > 0 ? `${t('board.filters')} (${hiddenCount})` : t('board.filters')}
        isSelected={hiddenCount > 0}
        onPress={() => navigate('BoardFilters')}
      />
      <Pill
        label={t('common.all')}
        isSelected={listLotConditions(filters).length === 0}
        onPress={resetFilters}
      />
      {PRODUCTS.map((product) => (
        <Pill
          key={product}
          role="checkbox"
          label={t(`products.${product}`)}
          isSelected={filters.product === product}
          onPress={() =>
            useFilterStore.setState({ product: filters.product === product ? null : product })
          }
        />
      ))}
      <Pill
        role="checkbox"
        label={t('sample.verified')}
        isSelected={filters.isVerifiedOnly}
        onPress={() => useFilterStore.setState({ isVerifiedOnly: !filters.isVerifiedOnly })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.card },
  content: { gap: spacing.xs + 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
