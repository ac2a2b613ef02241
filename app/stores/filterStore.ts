import { type BoardFilters, NO_FILTERS } from '@ruisetu/domain/matching';
import { create } from 'zustand';

export const useFilterStore = create<BoardFilters>(() => NO_FILTERS);

export function resetFilters(): void {
  useFilterStore.setState(NO_FILTERS);
}
