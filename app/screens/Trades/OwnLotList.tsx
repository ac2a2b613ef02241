import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveList } from '../../components/LiveList';
import { LotCard } from '../../components/LotCard';
import { FloatingButton } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useSavedQuery } from '../../hooks/useSavedQuery';
import { queryOwnLots } from '../../services/queries';

export function OwnLotList(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useNow();
  const query = useSavedQuery('ownLots', queryOwnLots(useProfile().id));
  return (
    <>
      <LiveList
        query={query}
        renderItem={(lot) => <LotCard isOwnerView lot={lot} now={now} />}
        emptyState={{
          icon: 'pricetag-outline',
          title: t('trades.lots.empty'),
          message: t('trades.lots.emptyHint'),
        }}
      />
      <FloatingButton label={t('lotForm.newTitle')} onPress={() => navigate('LotForm')} />
    </>
  );
}
