import { NO_FILTERS, type SavedMatch } from '@ruisetu/domain/matching';
import { formatMarket, formatPrice, formatVariety } from '@ruisetu/domain/text/lots';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveList } from '../../components/LiveList';
import { Button, Header, LinkCard, Screen, ScreenFooter } from '../../components/ui';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../routes';
import { querySavedMatches } from '../../services/queries';

function formatMatchTitle(t: TFunction, { variety, product }: SavedMatch): string {
  const varietyName = variety === null ? t('matches.anyVariety') : formatVariety(t, variety);
  return product === null ? varietyName : `${varietyName} · ${t(`products.${product}`)}`;
}

function formatMatchDescription(t: TFunction, match: SavedMatch): string {
  const parts = [match.market === null ? t('matches.anyMarket') : formatMarket(t, match.market)];
  if (match.maxPrice !== null)
    parts.push(t('matches.upToPrice', { price: formatPrice(t, match.maxPrice, match.priceUnit) }));
  if (match.maxMoisture !== null)
    parts.push(t('matches.upToMoisture', { moisture: match.maxMoisture }));
  if (match.whatsapp) parts.push(t('matches.whatsappOn'));
  return parts.join(' · ');
}

export function SavedMatchesScreen({ navigation }: ScreenProps<'SavedMatches'>): ReactElement {
  const { t } = useTranslation();
  const query = useLiveQuery(querySavedMatches(useProfile().id));
  const items =
    query.items && [...query.items].sort((left, right) => right.createdAt - left.createdAt);
  return (
    <Screen header={<Header title={t('matches.title')} />}>
      <LiveList
        query={{ ...query, items }}
        emptyState={{
          icon: 'bookmark-outline',
          title: t('matches.empty'),
          message: t('matches.emptyHint'),
        }}
        renderItem={(match) => (
          <LinkCard
            icon="bookmark-outline"
            title={formatMatchTitle(t, match)}
            description={formatMatchDescription(t, match)}
            onPress={() => navigation.navigate('MatchForm', { match })}
          />
        )}
      />
      <ScreenFooter>
        <Button
          icon="add"
          label={t('matches.add')}
          onPress={() => navigation.navigate('MatchForm', { match: NO_FILTERS })}
        />
      </ScreenFooter>
    </Screen>
  );
}
