import { parsePriceField } from '@ruisetu/domain/forms/fieldText';
import type { Lot } from '@ruisetu/domain/lot';
import type { LotInput } from '@ruisetu/domain/schemas/lot';
import { describePrice } from '@ruisetu/domain/text/prices';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorHint } from '../../components/FormFields';
import {
  Banner,
  Button,
  Dialog,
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
  const setLotSample = useMutation('setLotSample');
  const publishLot = useMutation('publishLot');
  const saveTask = useTask();
  const pickTask = useTask();
  const [priceWarning, setPriceWarning] = useState<string>();
  const [wasMasked, setWasMasked] = useState(false);

  const step = STEPS[stepIndex];
  const isDraft = lot === null || lot.status === 'draft';
  const hasMediaStore = getDependencies().mediaStore !== undefined;

  function completeLotStep(): void {
    // Forgets a failed submit, or the next step would show a range error on each first digit.
    form.reset(undefined, { keepValues: true, keepDirty: true, keepDefaultValues: true });
    const { product, askingPrice, priceUnit } = form.getValues();
    const { warning } = describePrice(t, product, parsePriceField(askingPrice), priceUnit);
    setPriceWarning(warning);
    if (warning === undefined) setStepIndex(stepIndex + 1);
  }

  async function confirmPrice(): Promise<void> {
    setPriceWarning(undefined);
    setStepIndex(stepIndex + 1);
  }

  /** A draft is saved before the sample step, which shows the lot's code. */
  async function completeQualityStep(details: LotInput): Promise<void> {
    if (isDraft) setWasMasked((await saveLot({ lotId, lot: details })).wasMasked);
    setStepIndex(stepIndex + 1);
  }

  async function completeSampleStep(details: LotInput): Promise<void> {
    if (!lot) return;
    // The upload goes first, so that its failure leaves a published lot unchanged.
    const media = await upload.resolveMedia(lot, sampleChange);
    if (!isDraft && !isSampleOnly) await saveLot({ lotId, lot: details });
    if (lot.videoKey !== (media?.videoKey ?? null)) await setLotSample({ lotId, media });
    if (isDraft) await publishLot({ lotId });
    onFinished();
  }

  async function submitStep(): Promise<void> {
    if (step === 'lot' && (await form.trigger(LOT_STEP_FIELDS))) {
      return completeLotStep();
    }
    const completeStep = step === 'sample' ? completeSampleStep : completeQualityStep;
    await form.handleSubmit(
      (details) => saveTask.run(() => completeStep(details)),
      showInvalidStep,
    )();
  }

  /** Opens the first step with an error. */
  function showInvalidStep(errors: object): void {
    const invalidStep = LOT_STEP_FIELDS.some((field) => field in errors) ? 'lot' : 'quality';
    setStepIndex(STEPS.indexOf(invalidStep));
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
        <FormErrorHint control={form.control} />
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
              onPress={submitStep}
            />
          </Row>
        ) : (
          <UploadProgress percent={upload.percent} onCancel={upload.cancel} />
        )}
      </ScreenFooter>
      {priceWarning !== undefined && (
        <Dialog
          title={t('lotForm.checkPrice')}
          message={priceWarning}
          closeLabel={t('lot.changePrice')}
          onClose={() => setPriceWarning(undefined)}
          action={{ label: t('lotForm.keepPrice'), run: confirmPrice }}
        />
      )}
    </FormProvider>
  );
}
