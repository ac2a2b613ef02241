import { useNavigation } from '@react-navigation/native';
import { type BoardFilters, listLotConditions } from '@ruisetu/domain/matching';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandBar } from '../../components/BrandBar';
import { LiveList } from '../../components/LiveList';
import { LotCard } from '../../components/LotCard';
import { FloatingButton, Screen } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { resetFilters, useFilterStore } from '../../stores/filterStore';
import { FilterBar } from './FilterBar';
import { SampleStrip } from './SampleStrip';
import { useBoardLots } from './useBoardLots';

function BoardList({ filters }: { filters: BoardFilters }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useBoardLots(filters);
  const isFiltered = listLotConditions(filters).length > 0;
  return (
    <LiveList
      query={query}
      header={<SampleStrip lots={query.items ?? []} />}
      renderItem={(lot) => <LotCard lot={lot} now={now} />}
      emptyState={{
        icon: 'search-outline',
        title: t('board.empty'),
        message: t('board.emptyHint'),
        action: isFiltered ? { label: t('board.clearFilters'), onPress: resetFilters } : undefined,
      }}
    />
  );
}

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const filters = useFilterStore();
  return (
    <Screen header={<BrandBar />}>
      <FilterBar />
      {/* The key restarts paging and scrolling when the filters change. */}
      <BoardList key={JSON.stringify(filters)} filters={filters} />
      <FloatingButton label={t('lotForm.newTitle')} onPress={() => navigate('LotForm')} />
    </Screen>
  );
}
