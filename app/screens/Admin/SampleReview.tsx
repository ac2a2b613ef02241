import type { Lot } from '@ruisetu/domain/lot';
import { QUALITY_KEYS } from '@ruisetu/domain/quality';
import { REQUIRED_SAMPLE_CHECKS, type SampleCheck } from '@ruisetu/domain/sample';
import { type SampleVerdict, sampleVerdictSchema } from '@ruisetu/domain/schemas/lot';
import { formatLotHeading } from '@ruisetu/domain/text/lots';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LotPlayer } from '../../components/player/LotPlayer';
import { QualityFigures } from '../../components/QualityFigures';
import { TradingIdTag } from '../../components/TradingIdTag';
import {
  Banner,
  Button,
  Card,
  Checkbox,
  Divider,
  ErrorBanner,
  Row,
  ScreenBody,
  ScreenFooter,
  Text,
} from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTask } from '../../hooks/useTask';
import { SampleRejectionDialog } from './SampleRejectionDialog';

const NO_CHECKS: Record<SampleCheck, boolean> = {
  isClear: false,
  matchesGrade: false,
  isAnonymous: false,
  showsLotCode: false,
};

export function SampleReview({
  liveLot,
  onReviewed,
}: {
  liveLot: Lot;
  onReviewed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const task = useTask();
  const reviewSample = useMutation('reviewSample');
  // The screen holds the revision that the admin is watching until the admin loads the new one.
  const [lot, setLot] = useState(liveLot);
  const [checks, setChecks] = useState(NO_CHECKS);
  const [isRejecting, setIsRejecting] = useState(false);
  const verification = sampleVerdictSchema.safeParse({ decision: 'verify', ...checks }).data;
  const hasNewRevision =
    liveLot.sampleStatus === 'unverified' && liveLot.sampleRevision !== lot.sampleRevision;

  function loadNewRevision(): void {
    setLot(liveLot);
    setChecks(NO_CHECKS);
    task.clearError();
  }

  async function submitVerdict(verdict: SampleVerdict): Promise<void> {
    await reviewSample({ lotId: lot.id, sampleRevision: lot.sampleRevision, verdict });
    onReviewed();
  }

  return (
    <>
      <ScreenBody>
        <LotPlayer lot={lot} />
        <Card gap="sm">
          <Row spread>
            <Text variant="heading">{formatLotHeading(t, lot)}</Text>
            <TradingIdTag tradingId={lot.sellerTradingId} />
          </Row>
          <Divider />
          <QualityFigures values={lot} keys={QUALITY_KEYS.filter((key) => lot[key] !== null)} />
        </Card>
        <Card gap="none">
          <Text variant="heading" role="heading">
            {t('admin.samples.checks')}
          </Text>
          {[...REQUIRED_SAMPLE_CHECKS, 'showsLotCode' as const].map((check) => (
            <Checkbox
              key={check}
              label={t(`sample.checks.${check}`, { code: lot.code })}
              hint={check === 'showsLotCode' ? t('common.optional') : undefined}
              value={checks[check]}
              onChange={(isChecked) => setChecks({ ...checks, [check]: isChecked })}
            />
          ))}
        </Card>
      </ScreenBody>
      <ScreenFooter>
        {hasNewRevision ? (
          <Banner tone="warning" message={t('admin.samples.changed')}>
            <Button
              variant="outline"
              label={t('admin.samples.loadChanged')}
              onPress={loadNewRevision}
            />
          </Banner>
        ) : (
          <>
            <ErrorBanner error={task.error} />
            <Row align="stretch">
              <Button
                fill
                variant="danger"
                label={t('admin.reject')}
                onPress={() => setIsRejecting(true)}
              />
              <Button
                fill
                label={t('admin.samples.verify')}
                disabled={!verification}
                isPending={task.isPending}
                onPress={() => verification && task.run(() => submitVerdict(verification))}
              />
            </Row>
          </>
        )}
      </ScreenFooter>
      {isRejecting && (
        <SampleRejectionDialog onReject={submitVerdict} onClose={() => setIsRejecting(false)} />
      )}
    </>
  );
}
