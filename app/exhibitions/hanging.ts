import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/core/base/geometry';

/** What the Previous, Pause and Next buttons take, with their margins. */
export const TRANSPORT: Size = { width: 232, height: 96 };

export interface Hanging {
  /** The screen, clear of notches. */
  wall: Size;
  /** The caption and the buttons stand beside the art, and not under it. */
  sideways: boolean;
}

export function useHanging(): Hanging {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wall = { width: width - 2 * Math.max(left, right), height: height - 2 * Math.max(top, bottom) };
  return { wall, sideways: width > height };
}
