import { contrast, STATION_GAP } from './cues';
import type { Evidence } from './evidence';
import { BEAT_OFFSETS, blankFeatures, SECTION_OFFSETS } from './feature-names';
import type { Side } from './sides';

const SECTIONS = 20;
/** The wires of a spiral are this many pixels apart. */
const BEATS = { shortest: 3, longest: 22 };
const BEAT_SAMPLES = 36;

/** How regularly lightness repeats along a row, from 0 to 1. */
function beatOf(row: number[]): number {
  'worklet';
  const { shortest, longest } = BEATS;
  const samples = BEAT_SAMPLES;
  let beat = 0;
  for (let lag = shortest - 1, most = 0; lag <= longest; lag++) {
    let unlike = 0;
    for (let at = 0; at < samples; at++) {
      const change = row[at] - row[at + lag];
      unlike += change * ((change >> 31) | 1);
    }
    if (unlike > most) most = unlike;
    // A row this smooth has no wires.
    if (most < 12 * samples) break;
    const dip = (most - unlike) / (most + 30 * samples);
    if (dip > beat) beat = dip;
  }
  return beat;
}

/** What a walk across the side meets, on average: its `SECTION_FEATURES`. */
export function readCrossSection({ small, axes }: Evidence, { place, line, from, to }: Side): number[] {
  'worklet';
  const { light } = small;
  const { length, breadth, alongStep, acrossStep } = axes[place % 2].edges;
  const offsets = SECTION_OFFSETS;
  const outwards = place === 0 || place === 3 ? -1 : 1;
  const pixelAt = (along: number, offset: number): number => {
    const across = (line.offset + line.slope * along + outwards * offset + 0.5) | 0;
    return along * alongStep + (across < 0 ? 0 : across < breadth ? across : breadth - 1) * acrossStep;
  };

  const features = blankFeatures(3 * (offsets.length - 1));
  for (let section = 0, share = 1 / SECTIONS; section < SECTIONS; section++) {
    const along = Math.min(length - 3, ((from + (to - from) * (section + 0.5) * share) * STATION_GAP) | 0);
    for (let index = 1, out = 0, last = pixelAt(along, offsets[0]); index < offsets.length; index++) {
      const at = pixelAt(along, offsets[index]);
      const rise = light[at] - light[last];
      features[out++] += (share * rise) / (rise * ((rise >> 31) | 1) + 16);
      features[out++] += share * contrast(small, at, last);
      features[out++] += share * contrast(small, at, at + 2 * alongStep);
      last = at;
    }
  }

  const span = BEAT_SAMPLES + BEATS.longest;
  const start = Math.max(0, ((from + to) * STATION_GAP - span) >> 1);
  const row: number[] = [];
  for (const offset of BEAT_OFFSETS) {
    for (let at = 0; at < span; at++)
      row[at] = light[pixelAt(start + at < length ? start + at : length - 1, offset)];
    features.push(beatOf(row));
  }
  return features;
}
