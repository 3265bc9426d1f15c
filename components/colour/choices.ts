import { COLOUR_CHOICES, type ColourChoice } from '@/core/base/colour';
import { listed } from '@/core/base/words';
import type { ColourPreviews } from '@/core/pixels/light/jobs';

export const COLOUR_NAMES: Record<ColourChoice, string> = {
  auto: 'Auto',
  white: 'White paper',
  coloured: 'Coloured paper',
  asShot: 'As shot',
};

const EFFECTS: Record<ColourChoice, string> = {
  auto: 'Takes out shadows and lamplight, and keeps the art.',
  white: 'Evens out the light, and makes the paper white.',
  coloured: 'Evens out the light, and keeps the paper’s tint.',
  asShot: 'The colours as the camera saw them.',
};

/** What a choice does, and why it shows no difference if it doesn't. Null stands for pieces that differ. */
export function describeChoice(choice: ColourChoice | null, previews?: ColourPreviews): string {
  if (!choice) return 'These pieces are set differently. Choose one for them all.';
  if (!previews) return EFFECTS[choice];
  const { pictures, unsure } = previews;
  if (choice === 'auto' && unsure) {
    const guess = pictures.auto === pictures.white ? 'white' : 'coloured';
    return `In this light, Auto can only guess that the paper is ${guess}. Tap the one that looks like the real thing.`;
  }
  if (choice !== 'asShot' && pictures[choice] === pictures.asShot) {
    if (pictures.white === pictures.asShot)
      return 'The light on this piece is good already, so nothing changes.';
    return choice === 'coloured'
      ? 'The light on this piece is even already, so nothing changes.'
      : 'Auto sees no white paper on this piece, so it changes nothing. If it looks dim, try White paper.';
  }
  const alike = COLOUR_CHOICES.filter((other) => other !== choice && pictures[other] === pictures[choice]);
  const names = listed(alike.map((other) => COLOUR_NAMES[other]));
  return names ? `${EFFECTS[choice]} On this piece that’s the same as ${names}.` : EFFECTS[choice];
}
