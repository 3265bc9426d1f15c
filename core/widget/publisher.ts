import debounce from 'lodash/debounce';
import difference from 'lodash/difference';
import noop from 'lodash/noop';

import { createQueue } from '../base/queue';
import type { Storage } from '../storage/storage';
import { FEED_FILE, feedOf } from './feed';

/** The folder that the home-screen widgets can read, and the way to make them look again. */
export interface WidgetHost {
  list(): Promise<string[]>;
  write(name: string, content: string | Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  reload(): Promise<void>;
}

export interface WidgetPublisher {
  /** Publishes now. The app calls it on leaving, when the home screen is about to show and timers stop. */
  flush(): Promise<void>;
  stop(): void;
}

/** A batch being saved or synced changes the library many times a second. */
const SETTLE_MS = 1000;

/** Rewrites the widgets' feed after any change that alters it. A failure is made good at the next change. */
export function publishToWidgets({ store, services }: Storage, host: WidgetHost): WidgetPublisher {
  const enqueue = createQueue();
  let published: string | null = null;

  async function publish(): Promise<void> {
    const feed = feedOf(store.getState());
    const json = JSON.stringify(feed.map(({ piece }) => piece));
    if (json === published) return;
    published = null;
    // Pictures first and old ones last, so that the feed never names a file that isn't there.
    for (const { piece, thumbPath } of feed)
      await host.write(piece.file, await services.files.read(thumbPath));
    await host.write(FEED_FILE, json);
    const needed = [FEED_FILE, ...feed.map(({ piece }) => piece.file)];
    for (const name of difference(await host.list(), needed)) await host.remove(name);
    await host.reload();
    published = json;
  }

  const flush = (): Promise<void> => enqueue(publish).catch(noop);
  const publishSoon = debounce(flush, SETTLE_MS);
  const unsubscribe = store.subscribe(() => void publishSoon());
  void publishSoon();
  return {
    flush,
    stop() {
      unsubscribe();
      publishSoon.cancel();
    },
  };
}
