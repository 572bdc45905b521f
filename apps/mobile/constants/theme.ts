import { Platform, type TextStyle } from 'react-native';

const light = {
  page: '#f9fafb',
  card: '#ffffff',
  text: '#111827',
  secondary: '#374151',
  muted: '#6b7280',
  inputBorder: '#d1d5db',
  cardBorder: '#e5e7eb',
  divider: '#f3f4f6',
  fill: '#2563eb',
  dangerFill: '#b91c1c',
  onFill: '#ffffff',
  link: '#2563eb',
  income: '#047857',
  incomeTint: '#ecfdf5',
  expense: '#b91c1c',
  toast: '#1f2937',
  toastAction: '#93c5fd',
  scrim: 'rgba(3, 7, 18, 0.55)',
  info: { fill: '#eff6ff', border: '#bfdbfe', text: '#1e3a8a' },
  warning: { fill: '#fffbeb', border: '#fde68a', text: '#78350f' },
  error: { fill: '#fef2f2', border: '#fecaca', text: '#991b1b' },
};

export type Colors = typeof light;
export type Notice = 'info' | 'warning' | 'error';

const dark: Colors = {
  ...light,
  page: '#030712',
  card: '#111827',
  text: '#f9fafb',
  secondary: '#d1d5db',
  muted: '#9ca3af',
  inputBorder: '#4b5563',
  cardBorder: '#1f2937',
  divider: '#1f2937',
  link: '#60a5fa',
  income: '#34d399',
  incomeTint: '#022c22',
  expense: '#f87171',
  toast: '#374151',
  scrim: 'rgba(0, 0, 0, 0.7)',
  info: { fill: '#172554', border: '#1e40af', text: '#bfdbfe' },
  warning: { fill: '#451a03', border: '#92400e', text: '#fde68a' },
  error: { fill: '#450a0a', border: '#991b1b', text: '#fecaca' },
};

export const PALETTES = { light, dark };

export const SPACE = { hair: 2, tight: 4, tiles: 8, cards: 12, gutter: 16, wide: 24 } as const;
export const RADIUS = { badge: 4, base: 8, hero: 12, sheet: 16, round: 999 } as const;
/** The least that a thumb can hit. */
export const TARGET = 44;
/** A row of a table or of the sidebar, which in a browser is hit with a pointer. */
export const DENSE_ROW = Platform.OS === 'web' ? 36 : TARGET;
export const WIDTHS = {
  /** From here a window has the sidebar. */
  wide: 900,
  /** From here the sidebar also stays while a panel is open. */
  roomy: 1180,
  sidebar: 240,
  panel: 390,
} as const;
/** Forms and text keep to a centred column. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const TYPE = {
  hero: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  figure: { fontSize: 20, fontWeight: '600' },
  sheetTitle: { fontSize: 18, fontWeight: '600' },
  name: { fontSize: 16, fontWeight: '600' },
  input: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  section: { fontSize: 12, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase' },
  badge: { fontSize: 12, fontWeight: '600' },
  meta: { fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;
