import type { Lot } from '@ruisetu/domain/lot';
import { QUALITY_KEYS } from '@ruisetu/domain/quality';
import type { LotInput } from '@ruisetu/domain/schemas/lot';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ErrorBanner,
  PendingState,
  Row,
  ScreenBody,
  ScreenFooter,
  Text,
} from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useTask } from '../../hooks/useTask';
import { getDependencies } from '../../services/dependencies';
import { deleteSampleFiles, type SampleChange } from '../../services/media/localSample';
import type { SavedLotForm } from '../../stores/savedDataStore';
import { LotStep } from './LotStep';
import { QualityStep } from './QualityStep';
import { SampleStep } from './SampleStep';
import { StepIndicator } from './StepIndicator';
import { LOT_STEP_FIELDS, STEPS } from './steps';
import { UploadProgress } from './UploadProgress';
import { useLotForm } from './useLotForm';
import { useSampleUpload } from './useSampleUpload';

interface LotWizardProps {
  initial: SavedLotForm;
  /** Null until the draft has been saved on the server. */
  lot: Lot | null;
  isSampleOnly: boolean;
  /** Shown above the step that the form opened on. */
  notice: ReactNode;
  onFinished: () => void;
}

export function LotWizard({
  initial,
  lot,
  isSampleOnly,
  notice,
  onFinished,
}: LotWizardProps): ReactElement {
  const { t } = useTranslation();
  const { lotId } = initial;
  const { form, stepIndex, setStepIndex, sampleChange, setSampleChange, isVideoLost } = useLotForm(
    initial,
    lot,
  );
  const upload = useSampleUpload(setSampleChange);
  const saveLot = useMutation('saveLot');
  const publishLot = useMutation('publishLot');
  const saveTask = useTask();
  const pickTask = useTask();
  const [wasMasked, setWasMasked] = useState(false);

  const step = STEPS[stepIndex];
  const isDraft = lot === null || lot.status === 'draft';
  const hasMediaStore = getDependencies().mediaStore !== undefined;

  /** A draft is saved before the sample step, which shows the lot's code. */
  async function completeQualityStep(details: LotInput): Promise<void> {
    if (isDraft) setWasMasked((await saveLot({ lotId, lot: details })).wasMasked);
    setStepIndex(stepIndex + 1);
  }

  async function completeSampleStep(details: LotInput): Promise<void> {
    if (!lot) return;
    if (!isDraft && !isSampleOnly) await saveLot({ lotId, lot: details });
    await upload.applyChange(lot, sampleChange);
    if (isDraft) await publishLot({ lotId });
    onFinished();
  }

  async function completeStep(details: LotInput): Promise<void> {
    if (step === 'lot') setStepIndex(stepIndex + 1);
    else
      await saveTask.run(() =>
        step === 'quality' ? completeQualityStep(details) : completeSampleStep(details),
      );
  }

  /** Opens the first step with an error. The quality step is not faulted before it has been seen. */
  function showInvalidStep(errors: object): void {
    if (step === 'lot') form.clearErrors([...QUALITY_KEYS]);
    setStepIndex(
      STEPS.indexOf(LOT_STEP_FIELDS.some((field) => field in errors) ? 'lot' : 'quality'),
    );
  }

  function replaceSampleChange(change: SampleChange): void {
    deleteSampleFiles(sampleChange);
    saveTask.clearError();
    setSampleChange(change);
  }

  function getActionLabel(): string {
    if (step !== 'sample') return t('common.next');
    if (!isDraft) return t('common.save');
    const hasVideo =
      sampleChange.kind === 'replace' || (sampleChange.kind === 'keep' && Boolean(lot?.videoKey));
    return t(hasVideo ? 'lotForm.publish' : 'lotForm.publishWithoutVideo');
  }

  return (
    <FormProvider {...form}>
      {!isSampleOnly && <StepIndicator stepIndex={stepIndex} />}
      <ScreenBody key={step}>
        {stepIndex === initial.stepIndex && notice}
        {step === 'lot' && <LotStep hasStoredClient={Boolean(lot?.sellerCommission)} />}
        {step === 'quality' && <QualityStep isVerified={lot?.sampleStatus === 'verified'} />}
        {step === 'sample' && (
          <>
            {wasMasked && <Banner tone="warning" message={t('thread.maskedNotice')} />}
            {isVideoLost && <Banner tone="warning" message={t('sample.lost')} />}
            {!hasMediaStore && <Banner tone="neutral" message={t('sample.noStore')} />}
            {!lot && <PendingState hasError={false} />}
            {lot && hasMediaStore && (
              <SampleStep
                lot={lot}
                change={sampleChange}
                onChange={replaceSampleChange}
                pickTask={pickTask}
                disabled={saveTask.isPending}
              />
            )}
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={saveTask.error}>
          {lot?.status === 'draft' && <Text>{t('lotForm.keptAsDraft')}</Text>}
        </ErrorBanner>
        {upload.percent === null ? (
          <Row align="stretch">
            {stepIndex > 0 && !isSampleOnly && (
              <Button
                fill
                variant="outline"
                label={t('common.previous')}
                disabled={saveTask.isPending}
                onPress={() => setStepIndex(stepIndex - 1)}
              />
            )}
            <Button
              fill
              label={getActionLabel()}
              isPending={saveTask.isPending}
              disabled={pickTask.isPending || (step === 'sample' && !lot)}
              onPress={form.handleSubmit(completeStep, showInvalidStep)}
            />
          </Row>
        ) : (
          <UploadProgress percent={upload.percent} onCancel={upload.cancel} />
        )}
      </ScreenFooter>
    </FormProvider>
  );
}
