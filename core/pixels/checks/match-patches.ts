import { PATCH_VALUES, PATCHES } from './fingerprint';

/** All but the outermost patches, where the table shows. */
const INNER = Array.from(
  { length: (PATCHES - 2) ** 2 },
  (_, index) => (1 + Math.floor(index / (PATCHES - 2))) * PATCHES + 1 + (index % (PATCHES - 2)),
);
const NEIGHBOURS = [-1, 1, -PATCHES, PATCHES];
const [RED, GREEN, BLUE, MARKED] = [0, 1, 2, 3];

/** Keeps noise from tinting a dark patch. */
const DARK = 8;
/** How far into the next patch a colour may slip, as the outline wavers. */
const SLIP = 0.5;
/** Two drawings on white paper differ in few places, so only the most changed patches are counted. */
const PATCHES_COUNTED = 4;

/** A measure of each patch, less its mean over the piece. */
function centred(patches: Int8Array, measure: (at: number) => number): Float32Array {
  const values = new Float32Array(patches.length / PATCH_VALUES).map((_, patch) =>
    measure(PATCH_VALUES * patch),
  );
  const mean = INNER.reduce((sum, patch) => sum + values[patch], 0) / INNER.length;
  return values.map((value) => value - mean);
}

/** How much redder, and how much bluer, each patch is than the whole. Neither shade nor the lamp changes that. */
function tintsOf(patches: Int8Array): Float32Array[] {
  return [RED, BLUE].map((channel) =>
    centred(patches, (at) => Math.log((DARK + patches[at + channel]) / (DARK + patches[at + GREEN]))),
  );
}

/** How much the colours differ where they differ most: 0.1 is a tenth more of red or blue. */
export function colourChange(a: Int8Array, b: Int8Array): number {
  const [before, after] = [a, b].map(tintsOf);
  const changes = INNER.map((patch) => {
    let most = 0;
    for (let tint = 0; tint < before.length; tint++) {
      const from = before[tint];
      const change = after[tint][patch] - from[patch];
      let slope = 0;
      for (const step of NEIGHBOURS)
        slope = Math.max(slope, Math.sign(change) * (from[patch + step] - from[patch]));
      most = Math.max(most, Math.abs(change) - SLIP * slope);
    }
    return most;
  });
  const largest = changes.sort((x, y) => y - x).slice(0, PATCHES_COUNTED);
  return largest.reduce((sum, change) => sum + change) / PATCHES_COUNTED;
}

/** A quick guess, from -1 to 1, at whether two pieces are marked and coloured in the same places. */
export function resemblance(a: Int8Array, b: Int8Array): number {
  let both = 0;
  let onlyA = 1;
  let onlyB = 1;
  for (const patch of INNER) {
    const at = PATCH_VALUES * patch;
    const next = at + PATCH_VALUES;
    const markedA = a[at + MARKED] - a[next + MARKED];
    const markedB = b[at + MARKED] - b[next + MARKED];
    const warmerA = a[at + RED] - a[at + BLUE] - a[next + RED] + a[next + BLUE];
    const warmerB = b[at + RED] - b[at + BLUE] - b[next + RED] + b[next + BLUE];
    both += markedA * markedB + warmerA * warmerB;
    onlyA += markedA * markedA + warmerA * warmerA;
    onlyB += markedB * markedB + warmerB * warmerB;
  }
  return both / Math.sqrt(onlyA * onlyB);
}
