import type { Lot } from '@ruisetu/domain/lot';

import { deleteSampleFiles } from '../services/media/localSample';
import { saveData, type SavedLotForm, useSavedDataStore } from './savedDataStore';

function listLotForms(): SavedLotForm[] {
  return useSavedDataStore.getState().lotForms ?? [];
}

function listOtherLotForms(lotId: string): SavedLotForm[] {
  return listLotForms().filter((form) => form.lotId !== lotId);
}

/**
 * Returns the unfinished form of `lot`, or of a new lot when `lot` is null. An edit of a published
 * lot that has changed since is not resumed, because saving it would undo that change.
 */
export function findLotForm(lot: Lot | null): SavedLotForm | undefined {
  if (!lot) return listLotForms().find((form) => form.baseRevision === null);
  return listLotForms().find(
    (form) =>
      form.lotId === lot.id && (lot.status === 'draft' || form.baseRevision === lot.revision),
  );
}

export function saveLotForm(form: SavedLotForm): void {
  saveData('lotForms', [form, ...listOtherLotForms(form.lotId)]);
}

export function deleteLotForm(lotId: string): void {
  const form = listLotForms().find((candidate) => candidate.lotId === lotId);
  if (form) deleteSampleFiles(form.sampleChange);
  saveData('lotForms', listOtherLotForms(lotId));
}
