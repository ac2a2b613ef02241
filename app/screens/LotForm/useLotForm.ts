import { zodResolver } from '@hookform/resolvers/zod';
import { createLotFormSchema, type LotFormValues } from '@ruisetu/domain/forms/lotForm';
import type { Lot } from '@ruisetu/domain/lot';
import type { LotInput } from '@ruisetu/domain/schemas/lot';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useFormValues } from '../../hooks/useFormValues';
import { useNow } from '../../hooks/useNow';
import { doesLocalFileExist } from '../../services/media/localFiles';
import type { SampleChange } from '../../services/media/localSample';
import { saveLotForm } from '../../stores/lotForms';
import type { SavedLotForm } from '../../stores/savedDataStore';

interface LotFormState {
  form: UseFormReturn<LotFormValues, unknown, LotInput>;
  stepIndex: number;
  setStepIndex: (stepIndex: number) => void;
  sampleChange: SampleChange;
  setSampleChange: (change: SampleChange) => void;
  /** Whether the restored form had a video whose file no longer exists. */
  isVideoLost: boolean;
}

function hasMissingFile(change: SampleChange): boolean {
  return change.kind === 'replace' && !doesLocalFileExist(change.sample.video);
}

/** Holds the form's state, and saves it on each change so that it survives the app being killed. */
export function useLotForm(initial: SavedLotForm, lot: Lot | null): LotFormState {
  const now = useNow();
  const [wasFileMissing] = useState(() => hasMissingFile(initial.sampleChange));
  const [stepIndex, setStepIndex] = useState(initial.stepIndex);
  const [sampleChange, setSampleChange] = useState<SampleChange>(
    wasFileMissing ? { kind: 'keep' } : initial.sampleChange,
  );
  const form = useForm({
    resolver: zodResolver(createLotFormSchema(lot?.sellerCommission ?? null, now)),
    defaultValues: initial.values,
    mode: 'onTouched',
  });
  const values = useFormValues(form.control);

  // Once set it stays set, so that undoing an edit is saved too.
  const [wasEdited, setWasEdited] = useState(false);
  if (!wasEdited && (form.formState.isDirty || sampleChange.kind !== 'keep')) setWasEdited(true);

  useEffect(() => {
    if (wasEdited) saveLotForm({ ...initial, stepIndex, values, sampleChange });
  }, [wasEdited, initial, stepIndex, values, sampleChange]);

  const isVideoLost = wasFileMissing && sampleChange.kind === 'keep';
  return { form, stepIndex, setStepIndex, sampleChange, setSampleChange, isVideoLost };
}
