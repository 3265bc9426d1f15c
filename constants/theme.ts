import type { TextStyle } from 'react-native';

const light = {
  page: '#FAF8F5',
  card: '#FFFFFF',
  inset: '#F5F0EB',
  divider: '#F0E8E0',
  title: '#836859',
  text: '#5B4D3F',
  secondary: '#796C5E',
  accent: '#92634E',
  onAccent: '#FFFFFF',
  rose: '#C9A89A',
  onRose: '#4C4135',
  outline: '#A68566',
  danger: '#C24132',
  success: '#367C39',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#1A1614',
  card: '#27211E',
  inset: '#342C27',
  divider: '#463B35',
  title: '#E8D5C7',
  text: '#F0E8E0',
  secondary: '#B8A89A',
  accent: '#C9A89A',
  onAccent: '#1A1614',
  rose: '#C9A89A',
  onRose: '#1A1614',
  outline: '#8D7060',
  danger: '#D9796E',
  success: '#4CAF50',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const SERIF = 'Lora_400Regular_Italic';

export const TYPE = {
  tabTitle: { fontFamily: SERIF, fontSize: 32, lineHeight: 42 },
  screenTitle: { fontFamily: SERIF, fontSize: 28, lineHeight: 36 },
  sheetTitle: { fontFamily: SERIF, fontSize: 24, lineHeight: 32 },
  cardTitle: { fontFamily: SERIF, fontSize: 19, lineHeight: 25 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  smallLabel: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 13, lineHeight: 18 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export const GUTTER = 24;
export const GAP = 12;
/** The smallest touch area. */
export const TOUCH = 44;
/** Forms and lists of rows stop growing here on a tablet. */
export const COLUMN_WIDTH = 640;
/** What a tab's list leaves free at its end, so that the Add button hides nothing. */
export const ADD_BUTTON_CLEARANCE = 96;

export const RADIUS = { tile: 14, button: 16, row: 18, chip: 20, card: 24 };

export const SHADOW = {
  row: '0 2px 8px rgba(139, 111, 95, 0.05)',
  card: '0 4px 16px rgba(139, 111, 95, 0.08)',
  button: '0 4px 12px rgba(139, 111, 95, 0.15)',
  /** Lifts a sheet of paper off its mount. */
  paper: '0 1px 3px rgba(50, 35, 25, 0.25)',
};
