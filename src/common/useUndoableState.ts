import { useCallback, useState } from 'react';

const MAX_UNDO_STEP_COUNT = 100;

interface History<Value> {
  past: Value[];
  present: Value;
  future: Value[];
  mergeKey?: string;
}

export interface UndoableState<Value> {
  value: Value;
  /** Consecutive updates with the same mergeKey, such as the letters of a word, undo together. */
  updateValue: (getNewValue: (value: Value) => Value, mergeKey?: string) => void;
  undoChange: () => void;
  redoChange: () => void;
  canUndo: boolean;
  canRedo: boolean;
}

/** State with undo and redo, for immutable values. */
export function useUndoableState<Value extends object | string>(
  initialValue: Value,
): UndoableState<Value> {
  const [history, setHistory] = useState<History<Value>>({
    past: [],
    present: initialValue,
    future: [],
  });

  const updateValue = useCallback<UndoableState<Value>['updateValue']>((getNewValue, mergeKey) => {
    setHistory(current => {
      const present = getNewValue(current.present);
      if (present === current.present) return current;
      const isMerged = mergeKey !== undefined && mergeKey === current.mergeKey;
      const past = isMerged ? current.past : [...current.past, current.present];
      return { past: past.slice(-MAX_UNDO_STEP_COUNT), present, future: [], mergeKey };
    });
  }, []);

  const undoChange = useCallback(() => {
    setHistory(current => {
      const present = current.past.at(-1);
      if (present === undefined) return current;
      return {
        past: current.past.slice(0, -1),
        present,
        future: [current.present, ...current.future],
      };
    });
  }, []);

  const redoChange = useCallback(() => {
    setHistory(current => {
      const [present, ...future] = current.future;
      if (present === undefined) return current;
      return { past: [...current.past, current.present], present, future };
    });
  }, []);

  const canUndo = history.past.length > 0;
  const canRedo = history.future.length > 0;
  return { value: history.present, updateValue, undoChange, redoChange, canUndo, canRedo };
}
