import type { TextStyle } from 'react-native';
import { TEXT_SCALE } from './textScale';

export { Display, useTextScale, useTheme, useWide } from './Display';
export type { Gradient, Tone } from './palette';

const type = (size: number, line: number, fontWeight: TextStyle['fontWeight']): TextStyle => ({
  fontSize: size * TEXT_SCALE,
  lineHeight: line * TEXT_SCALE,
  fontWeight,
});

export const TYPE = {
  display: type(28, 34, '800'),
  title: type(22, 28, '800'),
  heading: type(18, 24, '700'),
  name: type(16, 22, '800'),
  strong: type(16, 22, '700'),
  input: type(16, 22, '400'),
  body: type(15, 22, '400'),
  label: type(14, 20, '600'),
  small: type(13, 18, '500'),
  tag: type(12, 16, '700'),
  /** A count on an icon keeps its size, or it would hide the icon. */
  count: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: { ...type(12, 16, '700'), textTransform: 'uppercase', letterSpacing: 0.5 },
} satisfies Record<string, TextStyle>;

export const RADIUS = { tag: 8, row: 12, control: 14, card: 18, hero: 28, pill: 999 };
export const GUTTER = 16;
export const TOUCH = 44;
export const MENU_WIDTH = 232;
export const WIDTH = { form: 720, page: 1160 };
