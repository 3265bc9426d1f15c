import type { ColourChoice } from '@/core/base/colour';

export const COLOUR_NAMES: Record<ColourChoice, string> = {
  auto: 'Auto',
  white: 'White paper',
  coloured: 'Coloured paper',
  asShot: 'As shot',
};
