import { createContext } from 'react';
import type { View } from 'react-native';

export type ScrollIntoView = (
  field: Pick<View, 'measureLayout'> | null,
) => void;

/** Undefined outside a KeyboardAwareScrollView. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | undefined>(
  undefined,
);
