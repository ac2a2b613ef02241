import { useNavigation } from '@react-navigation/native';
import type { Lot } from '@ruisetu/domain/lot';
import { NO_FILTERS } from '@ruisetu/domain/matching';
import { PRODUCT_CONVENTIONS } from '@ruisetu/domain/product';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferButton } from '../../components/OfferButton';
import { Button, Row, ScreenFooter } from '../../components/ui';

export function BuyerActions({ lot }: { lot: Lot }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { product, variety, market } = lot;
  const match = {
    ...NO_FILTERS,
    product,
    variety,
    market,
    priceUnit: PRODUCT_CONVENTIONS[product].quoteUnit,
  };
  return (
    <ScreenFooter>
      <Row align="stretch">
        <Button
          fill
          variant="outline"
          label={t('matches.saveFromLot')}
          onPress={() => navigate('MatchForm', { match })}
        />
        <OfferButton lot={lot} label={t('offer.make')} />
      </Row>
    </ScreenFooter>
  );
}
