import brand from './brand.json';

const tone = (ink: string, wash: string): { ink: string; wash: string } => ({ ink, wash });
const gradient = (from: string, to: string): [string, string] => [from, to];

export const light = {
  dark: false,
  brand: brand.fill,
  onBrand: '#ffffff',
  bar: brand.fill,
  onBar: '#ffffff',
  glass: '#ffffff29',
  page: '#eef2ff',
  card: '#ffffff',
  inset: '#f8fafc',
  ink: '#1e1b4b',
  muted: '#475569',
  line: '#e2e8f0',
  fieldLine: '#94a3b8',
  scrim: '#0f172a99',
  /** Behind photos and the camera, and the two colours of a QR code, in either mode. */
  black: '#020617',
  white: '#ffffff',
  cardShadow: '0 8px 16px #4f46e514' as string | undefined,
  buttonShadow: '0 6px 10px #2563D447' as string | undefined,
  barShadow: '0 -4px 16px #4f46e51f' as string | undefined,
  gradients: {
    hero: gradient('#1e3a8a', brand.fill),
    blue: gradient('#1d4ed8', '#3578F0'),
    sky: gradient('#2563eb', '#38bdf8'),
    teal: gradient('#0d9488', '#14b8a6'),
    red: gradient('#b91c1c', '#ef4444'),
  },
  tones: {
    brand: tone(brand.fill, '#e0eaff'),
    good: tone('#15803d', '#f0fdf4'),
    caution: tone('#c2410c', '#fff7ed'),
    bad: tone('#b91c1c', '#fef2f2'),
    amber: tone('#a84b06', '#fef3c7'),
    violet: tone('#6d28d9', '#ede9fe'),
    sky: tone('#0369a1', '#e0f2fe'),
    green: tone('#047857', '#d1fae5'),
    neutral: tone('#475569', '#f1f5f9'),
  },
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];
export type Gradient = keyof Palette['gradients'];

export const dark: Palette = {
  ...light,
  dark: true,
  brand: '#93c5fd',
  onBrand: '#0f172a',
  bar: '#1e293b',
  page: '#0f172a',
  card: '#1e293b',
  inset: '#172033',
  ink: '#f8fafc',
  muted: '#cbd5e1',
  line: '#475569',
  fieldLine: '#64748b',
  scrim: '#020617cc',
  cardShadow: undefined,
  buttonShadow: undefined,
  barShadow: undefined,
  gradients: { ...light.gradients, hero: gradient('#1e293b', '#1e293b') },
  tones: {
    brand: tone('#93c5fd', '#172554'),
    good: tone('#86efac', '#052e16'),
    caution: tone('#fdba74', '#431407'),
    bad: tone('#fca5a5', '#450a0a'),
    amber: tone('#fcd34d', '#451a03'),
    violet: tone('#c4b5fd', '#2e1065'),
    sky: tone('#7dd3fc', '#082f49'),
    green: tone('#6ee7b7', '#022c22'),
    neutral: tone('#cbd5e1', '#334155'),
  },
};
