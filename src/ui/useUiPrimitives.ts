import { createContext, useContext } from 'react';
import type { UiPrimitives } from '../ports/UiPrimitives';

export const UiPrimitivesContext = createContext<UiPrimitives | null>(null);

export function useUiPrimitives(): UiPrimitives {
  const primitives = useContext(UiPrimitivesContext);
  if (!primitives) throw new Error('useUiPrimitives requires an enclosing UiPrimitivesContext');
  return primitives;
}
