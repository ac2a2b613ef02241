import { zodResolver } from '@hookform/resolvers/zod';
import { createCriteriaValues, criteriaFormSchema } from '@ruisetu/domain/forms/criteriaForm';
import { type BoardFilters, NO_FILTERS } from '@ruisetu/domain/matching';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CriteriaFields } from '../../components/CriteriaFields';
import { Button, Header, Row, Screen, ScreenBody, ScreenFooter } from '../../components/ui';
import type { ScreenProps } from '../../routes';
import { useFilterStore } from '../../stores/filterStore';

export function BoardFiltersScreen({ navigation }: ScreenProps<'BoardFilters'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(criteriaFormSchema),
    defaultValues: createCriteriaValues(useFilterStore()),
  });

  function applyFilters(filters: Partial<BoardFilters>): void {
    useFilterStore.setState(filters);
    navigation.goBack();
  }

  return (
    <Screen header={<Header title={t('board.filters')} />}>
      <ScreenBody>
        <CriteriaFields form={form} hasMinPrice />
      </ScreenBody>
      <ScreenFooter>
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            label={t('board.clearFilters')}
            onPress={() => applyFilters(NO_FILTERS)}
          />
          <Button fill label={t('board.showLots')} onPress={form.handleSubmit(applyFilters)} />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}
