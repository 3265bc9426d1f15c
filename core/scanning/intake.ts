import minBy from 'lodash/minBy';
import noop from 'lodash/noop';
import omit from 'lodash/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { messageOf } from '../base/errors';
import { WHOLE_PHOTO } from '../base/geometry';
import { createQueue } from '../base/queue';
import { createWorker } from '../base/worker';
import type { WithPictures } from '../pictures/picture-maker';
import type { Shot } from '../storage/local-records';
import type { Source } from '../storage/records';
import type { Storage } from '../storage/storage';
import { binnedIds, removeCards } from './bin';
import { forgetChoices } from './choices';
import { readPhoto, UnreadablePhotoError } from './read-photo';

export interface IncomingPhoto {
  uri: string;
  name: string;
  source: Source;
  precropped?: boolean;
  /** The draft whose place it takes. */
  replaces?: string;
}

/** Takes photos in at once, and turns them into drafts in the background, one at a time. */
export interface Intake {
  /** Resolves, with the shot's id, as soon as the photo is safe on disk. */
  add(photo: IncomingPhoto): Promise<string>;
  /** Turns a shot into a draft ahead of the others, even if that has failed before. */
  finish(id: string): Promise<void>;
  /** Why a shot could not become a draft, by its id. */
  problems: StoreApi<Record<string, string>>;
  /** True of an imported file that is known to be no picture. A photo from the camera is never given up on. */
  isHopeless(id: string): boolean;
  /** Resolves once every shot has become a draft or a problem. */
  settled(): Promise<void>;
}

export type Scanning = WithPictures & { intake: Intake };

async function makeDraft({ services, store, fileKeeper }: Storage, shot: Shot): Promise<void> {
  const { id, position, source, name, rawPath, precropped, replaces } = shot;
  const { original, finding, takenOn } = await readPhoto(services, { path: rawPath, name });
  const foundQuad = precropped ? null : finding.quad;
  await fileKeeper.withNewFiles(async (newFiles) => {
    const originalPath = await newFiles.write('originals', 'jpg', original.bytes);
    const kept = await store.write((tx) => {
      const current = tx.get('shots', id);
      if (!current) return null;
      const { autoCrop, rotation, colour } = current;
      removeCards(tx, replaces ? [id, replaces] : [id]);
      return tx.put('drafts', id, {
        position,
        source,
        originalPath,
        originalWidth: original.width,
        originalHeight: original.height,
        cropQuad: (autoCrop && foundQuad) || WHOLE_PHOTO,
        rotation,
        colour,
        foundQuad,
        doubtful: !precropped && finding.doubtful,
        takenOn: source === 'import' ? takenOn : null,
        binned: false,
      });
    });
    if (!kept) await fileKeeper.discard([originalPath]);
  });
}

export function createIntake(storage: Storage): Intake {
  const { services, store, fileKeeper } = storage;
  const problems = createStore<Record<string, string>>(() => ({}));
  const hopeless = new Set<string>();
  const attempts = new Map<string, Promise<void>>();
  const enqueue = createQueue();
  const binnedLastTime = binnedIds(store.getState());

  async function attempt(id: string): Promise<void> {
    const shot = store.getState().shots.get(id);
    if (!shot) return;
    if (id in problems.getState()) problems.setState(omit(problems.getState(), id), true);
    try {
      await makeDraft(storage, shot);
    } catch (error) {
      // A shot discarded meanwhile took its file along.
      if (!store.getState().shots.has(id)) return;
      if (error instanceof UnreadablePhotoError && shot.source === 'import') hopeless.add(id);
      problems.setState({ [id]: messageOf(error) });
      throw error;
    }
  }

  const finish: Intake['finish'] = async (id) => {
    if (!store.getState().shots.has(id)) return;
    if (!attempts.has(id))
      attempts.set(
        id,
        enqueue(() => attempt(id)).finally(() => attempts.delete(id)),
      );
    await attempts.get(id);
  };

  const settled = createWorker(async () => {
    if (binnedLastTime.length > 0)
      await store.write((tx) => removeCards(tx, binnedLastTime.splice(0))).catch(noop);
    const waiting = [...store.getState().shots.values()].filter(({ id }) => !(id in problems.getState()));
    const next = minBy(waiting, 'position');
    if (next) await finish(next.id).catch(noop);
    return !!next;
  });

  const add: Intake['add'] = ({ uri, name, source, precropped = false, replaces }) =>
    fileKeeper.withNewFiles(async (newFiles) => {
      const id = services.newId();
      const rawPath = await newFiles.adopt('inbox', 'photo', uri);
      await store.write((tx) => {
        const cards = [...tx.all('shots'), ...tx.all('drafts')];
        if (cards.every((card) => 'binned' in card && card.binned)) forgetChoices(tx);
        const replaced = replaces ? tx.get('drafts', replaces) : undefined;
        const position = replaced?.position ?? Math.max(0, ...cards.map((card) => card.position + 1));
        tx.put('shots', id, {
          position,
          source,
          name,
          rawPath,
          precropped,
          replaces: replaced?.id ?? null,
          autoCrop: source === 'scan',
          rotation: 0,
          colour: replaced?.colour ?? 'asShot',
        });
      });
      void settled();
      return id;
    });

  return { add, finish, problems, settled, isHopeless: (id) => hopeless.has(id) };
}
