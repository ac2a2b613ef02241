import { createLotValues } from '@ruisetu/domain/forms/lotForm';
import type { Lot } from '@ruisetu/domain/lot';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentFallback } from '../../components/DocumentFallback';
import { Banner, Button, Header, Screen } from '../../components/ui';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import type { ScreenProps } from '../../routes';
import { deleteLotForm, findLotForm, saveLotForm } from '../../stores/lotForms';
import type { SavedLotForm } from '../../stores/savedDataStore';
import { LotWizard } from './LotWizard';
import { SAMPLE_STEP_INDEX } from './steps';

interface LotEditorProps {
  /** The lot as it was when the screen opened; null for a new lot. */
  editedLot: Lot | null;
  isSampleOnly: boolean;
  onFinished: (lotId: string) => void;
}

function createForm(lot: Lot | null, isSampleOnly: boolean): SavedLotForm {
  return {
    lotId: lot?.id ?? randomUUID(),
    baseRevision: lot?.revision ?? null,
    stepIndex: isSampleOnly ? SAMPLE_STEP_INDEX : 0,
    values: createLotValues(lot, Date.now()),
    sampleChange: { kind: 'keep' },
  };
}

function restoreForm(lot: Lot | null, isSampleOnly: boolean): SavedLotForm | undefined {
  const saved = findLotForm(lot);
  return saved && isSampleOnly
    ? { ...createForm(lot, true), sampleChange: saved.sampleChange }
    : saved;
}

function LotEditor({ editedLot, isSampleOnly, onFinished }: LotEditorProps): ReactElement {
  const { t } = useTranslation();
  const [blankForm] = useState(() => createForm(editedLot, isSampleOnly));
  const [restoredForm, setRestoredForm] = useState(() => restoreForm(editedLot, isSampleOnly));
  const initial = restoredForm ?? blankForm;
  const lot = useLiveDocument('lots', initial.lotId).data ?? editedLot;

  /** A new lot that already has a draft stays resumable from My lots. */
  function startOver(): void {
    const latestForm = findLotForm(editedLot);
    if (!editedLot && lot && latestForm) saveLotForm({ ...latestForm, baseRevision: lot.revision });
    else deleteLotForm(initial.lotId);
    setRestoredForm(undefined);
  }

  const notice = restoredForm && (
    <Banner tone="neutral" message={t('lotForm.restored')}>
      <Button
        variant="outline"
        label={t(editedLot ? 'lotForm.discardChanges' : 'lotForm.startNew')}
        onPress={startOver}
      />
    </Banner>
  );

  return (
    <Screen
      header={
        <Header
          title={t(editedLot ? 'lotForm.editTitle' : 'lotForm.newTitle')}
          subtitle={lot?.code}
        />
      }
    >
      <LotWizard
        key={restoredForm ? 'restored' : 'blank'}
        initial={initial}
        lot={lot}
        isSampleOnly={isSampleOnly}
        notice={notice}
        onFinished={() => onFinished(initial.lotId)}
      />
    </Screen>
  );
}

export function LotFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'LotForm'>): ReactElement {
  const { t } = useTranslation();
  const document = useLiveDocument('lots', params?.lotId ?? null);
  if (params && !document.data) {
    return (
      <DocumentFallback
        title={t('lotForm.editTitle')}
        document={document}
        missingMessage={t('errors.lotNotFound')}
      />
    );
  }

  function showLot(lotId: string): void {
    deleteLotForm(lotId);
    if (navigation.isFocused()) navigation.popTo('LotDetail', { lotId });
  }

  return (
    <LotEditor
      editedLot={document.data ?? null}
      isSampleOnly={params?.isSampleOnly ?? false}
      onFinished={showLot}
    />
  );
}
