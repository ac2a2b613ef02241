import { useNavigation } from '@react-navigation/native';
import { findLotActionError, type Lot, type LotAction } from '@ruisetu/domain/lot';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Row, ScreenFooter } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { deleteLotForm } from '../../stores/lotForms';
import { useIsOnline } from '../../stores/networkStore';
import { PriceDialog } from './PriceDialog';

const REMOVALS = ['delete', 'withdraw'] as const;
type Removal = (typeof REMOVALS)[number];

export function OwnerActions({ lot }: { lot: Lot }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [removal, setRemoval] = useState<Removal | null>(null);
  const [isPriceDialogOpen, setIsPriceDialogOpen] = useState(false);
  const mutations = { delete: useMutation('deleteLot'), withdraw: useMutation('withdrawLot') };

  const isAllowed = (action: LotAction): boolean => findLotActionError(lot, action) === null;
  const allowedRemovals = REMOVALS.filter(isAllowed);
  if (allowedRemovals.length === 0) return null;

  async function removeLot(action: Removal): Promise<void> {
    await mutations[action]({ lotId: lot.id });
    deleteLotForm(lot.id);
    setRemoval(null);
    if (action === 'delete' && navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScreenFooter>
      <Row wrap align="stretch">
        {allowedRemovals.map((action) => (
          <Button
            key={action}
            fill
            variant="danger"
            label={t(`lot.${action}.label`)}
            disabled={!isOnline}
            onPress={() => setRemoval(action)}
          />
        ))}
        {isAllowed('edit') && (
          <Button
            fill
            label={t(lot.status === 'draft' ? 'lot.resume' : 'lot.edit')}
            onPress={() => navigation.navigate('LotForm', { lotId: lot.id })}
          />
        )}
        {!isAllowed('edit') && isAllowed('changePrice') && (
          <Button
            fill
            label={t('lot.changePrice')}
            disabled={!isOnline}
            onPress={() => setIsPriceDialogOpen(true)}
          />
        )}
      </Row>
      {isPriceDialogOpen && <PriceDialog lot={lot} onClose={() => setIsPriceDialogOpen(false)} />}
      {removal && (
        <Dialog
          title={t(`lot.${removal}.title`)}
          message={t(`lot.${removal}.message`)}
          onClose={() => setRemoval(null)}
          action={{
            label: t(`lot.${removal}.label`),
            isDestructive: true,
            run: () => removeLot(removal),
          }}
        />
      )}
    </ScreenFooter>
  );
}
