import type { ImageData } from '@napi-rs/canvas';

import { squareToQuad, type Quad, type Size } from '@/core/base/geometry';

import type { Random } from '../art/random';
import { anyScale } from './brush';

/** The light at each place in the photo: falloff, a dark rim, and perhaps the shadow of a phone or a window. */
function chooseLight(random: Random, unevenness: number): (x: number, y: number) => number {
  const [slopeX, slopeY, vignette] = [-0.4, -0.4, 0].map(
    (low) => unevenness * random.between(low, low + 0.8),
  );
  const depth = random.chance(0.4 * unevenness) ? random.between(0.12, 0.55) : 0;
  const [tipX, tipY, softness] = [
    random.between(0.1, 0.9),
    random.between(0.1, 0.9),
    anyScale(random, 0.008, 0.2),
  ];
  const first = random.between(0, 7);
  const second = first + random.between(0, 2);
  const [a, b, c, d] = [Math.cos(first), Math.sin(first), Math.cos(second), Math.sin(second)];
  return (x, y) => {
    const into = Math.min((x - tipX) * a + (y - tipY) * b, (x - tipX) * c + (y - tipY) * d) / softness;
    const open =
      1 + (x - 0.5) * (slopeX - vignette * (x - 0.5)) + (y - 0.5) * (slopeY - vignette * (y - 0.5));
    return open * (1 - depth * Math.max(0, Math.min(1, into)));
  };
}

/** Sharpens as phones do, or blurs when `amount` is negative, and adds the sensor's noise. */
function sense(light: Float32Array, { width, height }: Size, random: Random): Uint8ClampedArray {
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  const [amount, noise] = [random.between(-0.6, 1.5), anyScale(random, 1, 9)];
  const grain = new Float32Array(4099).map(() => noise * random.between(-0.5, 0.5));
  for (let y = 0; y < height; y++) {
    const down = y === 0 || y === height - 1 ? 0 : 4 * width;
    for (let x = 0; x < width; x++) {
      const across = x === 0 || x === width - 1 ? 0 : 4;
      const speck = grain[(y * width + x) % 4099];
      for (let at = 4 * (y * width + x), end = at + 3; at < end; at++) {
        const around = (light[at - across] + light[at + across] + light[at - down] + light[at + down]) / 4;
        data[at] = light[at] + amount * (light[at] - around) + speck;
      }
    }
  }
  return data;
}

/** Photographs the part of a painted plane that lies within `seen`, which is in the plane's pixels. */
export function expose(random: Random, plane: ImageData, seen: Quad, frame: Size): Uint8ClampedArray {
  const { width, height } = frame;
  const { data, width: columns } = plane;
  const [a, b, c, d, e, f, g, h] = squareToQuad(seen);
  const lightAt = chooseLight(random, random.pick([0.1, 0.5, 1, 1]));
  const brightness = random.chance(0.2) ? random.between(0.6, 0.85) : random.between(0.85, 1.12);
  const warmth = random.between(-0.16, 0.22) * random.pick([0.2, 0.5, 1]);
  const gains = [1 + warmth / 2, 1 + random.between(-0.02, 0.02), 1 - warmth].map(
    (gain) => gain * brightness,
  );
  const glare = random.chance(0.25) ? random.between(20, 110) : 0;
  const [glareX, glareY, glareFocus] = [random.between(0, 1), random.between(0, 1), anyScale(random, 8, 80)];
  const light = new Float32Array(4 * width * height);
  for (let row = 0, out = 0; row < height; row++) {
    for (let column = 0, lit = 1; column < width; column++, out += 4) {
      const x = (column + 0.5) / width;
      const y = (row + 0.5) / height;
      const u = (a * x + b * y + c) / (g * x + h * y + 1) - 0.5;
      const v = (d * x + e * y + f) / (g * x + h * y + 1) - 0.5;
      const across = u - (u | 0);
      const down = v - (v | 0);
      if (column % 2 === 0) lit = lightAt(x, y);
      const sheen = glare / (1 + glareFocus * ((x - glareX) * (x - glareX) + (y - glareY) * (y - glareY)));
      for (let channel = 0, at = 4 * ((v | 0) * columns + (u | 0)); channel < 3; channel++, at++) {
        const under = at + 4 * columns;
        const above = data[at] + (data[at + 4] - data[at]) * across;
        const below = data[under] + (data[under + 4] - data[under]) * across;
        const value = (above + (below - above) * down) * lit * gains[channel];
        // Phones roll highlights off rather than clip them.
        light[out + channel] = (value > 215 ? 215 + 0.55 * (value - 215) : value) + sheen * (1 - value / 320);
      }
    }
  }
  return sense(light, frame, random);
}
