import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { dark, light, type Palette } from './palette';
import { TEXT_SCALE } from './textScale';

const DisplayContext = createContext({ palette: light, textScale: 1, wide: false });

/** Listens to the system's mode, text size and window once, for the hundreds of parts on a screen that ask. */
export function Display({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'dark' ? dark : light;
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * TEXT_SCALE;
  const wide = width / Math.max(1, textScale) >= 900;
  const display = useMemo(() => ({ palette, textScale, wide }), [palette, textScale, wide]);
  return <DisplayContext value={display}>{children}</DisplayContext>;
}

export const useTheme = (): Palette => useContext(DisplayContext).palette;

export const useTextScale = (): number => useContext(DisplayContext).textScale;

/** Whether there is room for a side menu and tables. */
export const useWide = (): boolean => useContext(DisplayContext).wide;
