import type { Lot } from '@ruisetu/domain/lot';
import { REQUIRED_SAMPLE_CHECKS, type SampleCheck } from '@ruisetu/domain/sample';
import { formatShortDate } from '@ruisetu/domain/text/dates';
import { getIndiaDate } from '@ruisetu/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SampleChip } from '../../components/StatusChips';
import { Banner, Dialog, Icon, Row, StatusChip, Text, Touchable } from '../../components/ui';
import { colors, TOUCH_TARGET } from '../../theme';

function listPassedChecks(lot: Lot): SampleCheck[] {
  if (lot.sampleStatus !== 'verified') return [];
  return lot.sampleShowsLotCode
    ? [...REQUIRED_SAMPLE_CHECKS, 'showsLotCode']
    : [...REQUIRED_SAMPLE_CHECKS];
}

function VerifiedChip({
  verifiedAt,
  showsLotCode,
}: {
  verifiedAt: number;
  showsLotCode: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('sample.verifiedOn', { date: formatShortDate(t, getIndiaDate(verifiedAt)) });
  return (
    <StatusChip
      tone="success"
      icon="shield-checkmark"
      label={showsLotCode ? `${label} · ${t('sample.filmedForLot')}` : label}
    />
  );
}

/** The sample's state. A tap explains what was checked, and what was not. */
export function SampleBadge({ lot }: { lot: Lot }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const state = lot.sampleStatus === 'verified' ? 'verified' : 'unverified';

  return (
    <>
      <Touchable onPress={() => setIsDialogOpen(true)} style={styles.badge}>
        {lot.sampleVerifiedAt === null ? (
          <SampleChip status={lot.sampleStatus} />
        ) : (
          <VerifiedChip verifiedAt={lot.sampleVerifiedAt} showsLotCode={lot.sampleShowsLotCode} />
        )}
      </Touchable>
      {isDialogOpen && (
        <Dialog
          title={t(`sample.${state}`)}
          message={t(`sample.${state}Explanation`)}
          onClose={() => setIsDialogOpen(false)}
        >
          {listPassedChecks(lot).map((check) => (
            <Row key={check} align="flex-start">
              <Icon name="checkmark-circle" color={colors.primary} />
              <Text>{t(`sample.checks.${check}`, { code: lot.code })}</Text>
            </Row>
          ))}
          <Banner tone="neutral" message={t('sample.figuresDisclaimer')} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
