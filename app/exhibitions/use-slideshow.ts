import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { slideAt } from '@/core/exhibitions/slides';
import { voiceNoteOf } from '@/core/library/artworks';
import type { Exhibition, VoiceNote } from '@/core/storage/records';
import { useRecords } from '@/hooks/pegline';
import { useStayAwake } from '@/hooks/stay-awake';

const CONTROLS_MS = 3000;
const TITLE_MS = 3000;

export interface Slideshow {
  /** How many slides on from the first. It goes below zero and past the end. Null on the title slide. */
  step: number | null;
  /** The last step was the user's, who wants it at once. */
  byHand: boolean;
  paused: boolean;
  playing: boolean;
  /** The voice note that this slide is waiting for. */
  note: VoiceNote | undefined;
  onNoteEnd(): void;
  controlsShown: boolean;
  turn(steps: number): void;
  togglePause(): void;
  showControls(shown: boolean): void;
}

interface Place extends Pick<Slideshow, 'step' | 'byHand'> {
  timeIsUp?: boolean;
  isHeard?: boolean;
}

const stepped = ({ step }: Place, steps: number, byHand: boolean): Place => ({
  step: step === null ? Math.min(0, steps) : step + steps,
  byHand,
});

/** The clock of a slideshow, and of its controls, which leave while it plays untouched. */
export function useSlideshow({ slideSeconds, playVoiceNotes }: Exhibition, ids: string[]): Slideshow {
  const [{ step, byHand, timeIsUp, isHeard }, setPlace] = useState<Place>({ step: null, byHand: false });
  const note = useRecords((records) =>
    playVoiceNotes && step !== null && !isHeard
      ? voiceNoteOf(records, ids[slideAt(step, ids.length)])
      : undefined,
  );
  const [paused, setPaused] = useState(false);
  // A new object each time, so that every touch starts the wait again.
  const [controls, setControls] = useState({ shown: true });
  const focused = useIsFocused();
  const playing = focused && !paused;
  const isOpening = step === null;
  useStayAwake(playing);

  const onTimeUp = useEffectEvent(() =>
    setPlace((place) => (note ? { ...place, timeIsUp: true } : stepped(place, 1, false))),
  );
  useEffect(() => {
    if (!playing) return;
    const timer = setTimeout(() => onTimeUp(), step === null ? TITLE_MS : slideSeconds * 1000);
    return () => clearTimeout(timer);
  }, [playing, step, slideSeconds]);
  if (playing && timeIsUp && !note) setPlace((place) => stepped(place, 1, false));

  useEffect(() => {
    if (!playing || !controls.shown || isOpening) return;
    const timer = setTimeout(() => setControls({ shown: false }), CONTROLS_MS);
    return () => clearTimeout(timer);
  }, [playing, controls, isOpening]);

  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && setPaused(true));
    return () => leaving.remove();
  }, []);

  return {
    step,
    byHand,
    paused,
    playing,
    note,
    onNoteEnd: () => setPlace((place) => ({ ...place, isHeard: true })),
    controlsShown: paused || controls.shown,
    turn: (steps) => setPlace((place) => stepped(place, steps, true)),
    togglePause: () => {
      setPaused(!paused);
      setControls({ shown: true });
    },
    showControls: (shown) => setControls({ shown }),
  };
}
