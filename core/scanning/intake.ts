import { createStore, type StoreApi } from 'zustand/vanilla';

import { messageOf } from '../errors';
import type { Storage } from '../pegline';
import { WHOLE_PHOTO } from '../pictures/geometry';
import { ORIGINAL_LONG_SIDE } from '../pictures/jobs';
import type { Shot, Source } from '../storage/records';
import { createWorker } from '../worker';

export interface IncomingPhoto {
  uri: string;
  name: string;
  source: Source;
}

/** Takes photos in at once, and turns them into drafts in the background, one at a time. */
export interface Intake {
  /** Resolves, with the shot's id, as soon as the photo is safe on disk. */
  add(photo: IncomingPhoto): Promise<string>;
  /** Why a shot could not become a draft, by its id. */
  problems: StoreApi<Record<string, string>>;
  /** Resolves once every shot has become a draft or a problem. */
  settled(): Promise<void>;
}

export function createIntake({ services, store, vault }: Storage): Intake {
  const problems = createStore<Record<string, string>>(() => ({}));

  async function develop({ id, position, source, rawPath }: Shot): Promise<void> {
    const photo = await services.decoder.decode(rawPath, {
      longSide: ORIGINAL_LONG_SIDE,
      keepTransparency: source === 'import',
    });
    const { original, finding } = await services.pixels.run('develop', photo);
    await vault.withNewFiles(async (newFiles) => {
      const originalPath = await newFiles.write('originals', 'jpg', original.bytes);
      await store.write((tx) => {
        if (!tx.get('shots', id)) throw new Error('The shot was discarded.');
        tx.remove('shots', id);
        tx.put('drafts', id, {
          position,
          source,
          originalPath,
          originalWidth: original.width,
          originalHeight: original.height,
          cropQuad: (source === 'scan' && finding.quad) || WHOLE_PHOTO,
          rotation: 0,
          brighten: false,
          foundQuad: finding.quad,
          doubtful: finding.doubtful,
          takenOn: null,
        });
      });
    });
  }

  const settled = createWorker(async () => {
    const shot = [...store.getState().shots.values()].find(({ id }) => !problems.getState()[id]);
    if (shot)
      await develop(shot).catch((error: unknown) => problems.setState({ [shot.id]: messageOf(error) }));
    return !!shot;
  });

  const add: Intake['add'] = ({ uri, name, source }) =>
    vault.withNewFiles(async (newFiles) => {
      const id = services.newId();
      const rawPath = await newFiles.adopt('inbox', 'photo', uri);
      await store.write((tx) => {
        const position = Math.max(
          0,
          ...[...tx.all('shots'), ...tx.all('drafts')].map((card) => card.position + 1),
        );
        tx.put('shots', id, { position, source, name, rawPath });
      });
      void settled();
      return id;
    });

  return { add, problems, settled };
}
