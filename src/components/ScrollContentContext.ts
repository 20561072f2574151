import { createContext, useContext } from 'react';
import type { View } from 'react-native';

export interface ScrollContentControls {
  revealError: (view: View) => void;
  /** Sets the view that stays visible when the keyboard shrinks the viewport. */
  setFocusedView: (view: View | null) => void;
  submitCount: number;
}

export const ScrollContentContext = createContext<ScrollContentControls>({
  revealError: () => {},
  setFocusedView: () => {},
  submitCount: 0,
});

export function useScrollContent(): ScrollContentControls {
  return useContext(ScrollContentContext);
}
