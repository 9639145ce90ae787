import { useCallback, useMemo, useState } from 'react';
import type { AreaStand } from './useAreaResults';

interface StandSelection {
  /** One stand, or the stands that share a marker. */
  selectedStands: AreaStand[];
  selectStands: (standIds: string[]) => void;
  clearSelection: () => void;
}

/** The selection follows `stands`: it shows their latest data, and ends when they leave the map. */
export function useStandSelection(stands: AreaStand[]): StandSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedStands = useMemo(
    () => stands.filter((stand) => selectedIds.includes(stand.id)),
    [stands, selectedIds],
  );
  const clearSelection = useCallback(() => setSelectedIds([]), []);
  if (selectedIds.length > 0 && selectedStands.length === 0) {
    clearSelection();
  }
  return { selectedStands, selectStands: setSelectedIds, clearSelection };
}
