import { formatRupees } from '@ruisetu/domain/money';
import { getEffectiveStatus, type Negotiation } from '@ruisetu/domain/negotiation';
import type { Offer } from '@ruisetu/domain/offer';
import { formatDuration, formatTime } from '@ruisetu/domain/text/dates';
import { formatQuantity } from '@ruisetu/domain/text/lots';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfferTermsView } from '../../components/OfferTermsView';
import { Card, Icon, Row, Text, Touchable } from '../../components/ui';
import { colors, spacing } from '../../theme';
import { Bubble, MaskedNotice } from './Bubble';

interface OfferEntryProps {
  negotiation: Negotiation;
  offer: Offer;
  isOwn: boolean;
  now: number;
}

/** The standing offer is a full card. Any other offer is one line that expands on a tap. */
export function OfferEntry({ negotiation, offer, isOwn, now }: OfferEntryProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { lot } = negotiation;
  const isStanding =
    offer.id === negotiation.offer.id && getEffectiveStatus(negotiation, now) === 'active';
  const title = t(
    `thread.offerTitles.${isOwn ? 'own' : 'other'}.${offer.previousTerms ? 'counter' : 'first'}`,
  );
  const textColor = isOwn ? 'onDark' : 'text';
  const timeLeftMs = offer.expiresAt - Math.max(now, offer.createdAt);

  return (
    <>
      {!isStanding && (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <Bubble isOwn={isOwn} caption={formatTime(t, offer.createdAt)}>
            <Row gap="xs">
              <Text variant="strong" color={textColor}>
                {title} · {formatRupees(offer.terms.price)} ×{' '}
                {formatQuantity(t, offer.terms.quantity, lot.unit)}
              </Text>
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={16}
                color={colors[textColor]}
              />
            </Row>
          </Bubble>
        </Touchable>
      )}
      {(isStanding || isExpanded) && (
        <Card
          testID={isStanding ? 'standing-offer' : undefined}
          gap="xs"
          style={[styles.card, isOwn && styles.own, isStanding && styles.standing]}
        >
          {isStanding && (
            <Row spread wrap gap="xs" style={styles.heading}>
              <Text variant="heading">{title}</Text>
              <Row gap="xs">
                <Icon name="time-outline" size={14} color={colors.textSecondary} />
                <Text variant="caption" color="textSecondary">
                  {t('thread.timeLeft', { duration: formatDuration(t, timeLeftMs) })}
                </Text>
              </Row>
            </Row>
          )}
          <OfferTermsView lot={lot} offer={offer} />
        </Card>
      )}
      {isOwn && offer.wasMasked && <MaskedNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: '92%', padding: spacing.gutter },
  own: { alignSelf: 'flex-end' },
  standing: { borderWidth: 1, borderColor: colors.gold },
  heading: { paddingHorizontal: spacing.xs },
});
