import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's system moves the focus to a new screen by itself. */
export const useKeyboardStart = (_inFront: boolean): Ref<View> => null;
