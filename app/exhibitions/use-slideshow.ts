import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useStayAwake } from '@/hooks/stay-awake';

const CONTROLS_MS = 3000;

export interface Slideshow {
  /** How many slides on from the first. It goes below zero and past the end. */
  step: number;
  /** The last step was the user's, who wants it at once. */
  byHand: boolean;
  paused: boolean;
  controlsShown: boolean;
  turn(steps: number): void;
  togglePause(): void;
  showControls(shown: boolean): void;
}

/** The clock of a slideshow, and of its controls, which leave while it plays untouched. */
export function useSlideshow(slideSeconds: number): Slideshow {
  const [{ step, byHand }, setPlace] = useState({ step: 0, byHand: false });
  const [paused, setPaused] = useState(false);
  // A new object each time, so that every touch starts the wait again.
  const [controls, setControls] = useState({ shown: true });
  const focused = useIsFocused();
  const playing = focused && !paused;
  useStayAwake(playing);

  useEffect(() => {
    if (!playing) return;
    const timer = setTimeout(() => setPlace({ step: step + 1, byHand: false }), slideSeconds * 1000);
    return () => clearTimeout(timer);
  }, [playing, step, slideSeconds]);

  useEffect(() => {
    if (!playing || !controls.shown) return;
    const timer = setTimeout(() => setControls({ shown: false }), CONTROLS_MS);
    return () => clearTimeout(timer);
  }, [playing, controls]);

  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && setPaused(true));
    return () => leaving.remove();
  }, []);

  return {
    step,
    byHand,
    paused,
    controlsShown: paused || controls.shown,
    turn: (steps) => setPlace((place) => ({ step: place.step + steps, byHand: true })),
    togglePause: () => {
      setPaused(!paused);
      setControls({ shown: true });
    },
    showControls: (shown) => setControls({ shown }),
  };
}
