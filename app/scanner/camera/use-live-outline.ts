import { useEffect, useEffectEvent, useState } from 'react';

import type { Quad } from '@/core/base/geometry';
import type { Aim, AutoShutter } from '@/core/scanning/auto-shutter';
import { watchLiveView, type Frame } from '@/core/scanning/live-view';
import { useServices } from '@/hooks/services';

const STALE_MS = 3000;

interface LiveOutlines {
  outlines: Quad[];
  aim: Aim;
}

const NOTHING: LiveOutlines = { outlines: [], aim: 'none' };

interface Options {
  enabled: boolean;
  autoShutter: AutoShutter;
  sample(): Promise<Frame> | null;
  /** A sheet that hasn't been shot is holding still. */
  onSteady(): void;
}

/** The pieces in the live view, for as long as the last look at it is fresh. */
export function useLiveOutline({ enabled, autoShutter, ...callbacks }: Options): LiveOutlines {
  const services = useServices();
  const [seen, setSeen] = useState(NOTHING);
  const sample = useEffectEvent(callbacks.sample);
  const onSteady = useEffectEvent(callbacks.onSteady);

  useEffect(() => {
    if (!enabled) return;
    return watchLiveView(services, {
      sample: () => sample(),
      onSighting(sighting, outlines) {
        const aim = autoShutter.see(sighting, services.now());
        setSeen({ outlines, aim });
        if (aim === 'steady') onSteady();
      },
    });
  }, [enabled, autoShutter, services]);

  useEffect(() => {
    const timer = setTimeout(() => setSeen(NOTHING), STALE_MS);
    return () => clearTimeout(timer);
  }, [seen]);

  return seen;
}
