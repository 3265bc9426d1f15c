import noop from 'lodash/noop';
import omit from 'lodash/omit';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { messageOf } from '../base/errors';
import { createQueue } from '../base/queue';
import { createWorker } from '../base/worker';
import { shareLight } from '../pictures/colour-batch';
import type { WithPictures } from '../pictures/picture-maker';
import type { Shot } from '../storage/local-records';
import type { Storage } from '../storage/storage';
import { disposableIds, removeCards } from './bin';
import { renewChoices } from './choices';
import { createOlderCopyFinder } from './duplicates';
import { makeDrafts } from './make-drafts';
import { readPhoto, UnreadablePhotoError } from './read-photo';
import { addPickedShots, addShot, fetchPicked, type IncomingPhoto } from './shots';

/** Takes photos in at once, and turns them into drafts in the background, one at a time. */
export interface Intake {
  /** Resolves as soon as the photo is safe on disk, with the id that its first card keeps. */
  add(photo: IncomingPhoto): Promise<string>;
  /** Resolves as soon as every photo has a card. Their files are fetched next, after a kill too. */
  addPicked(photos: IncomingPhoto[]): Promise<void>;
  /** Turns a shot into drafts ahead of the others, even if that has failed before. */
  finish(id: string): Promise<void>;
  /** Why a shot could not become a draft, by its id. */
  problems: StoreApi<Record<string, string>>;
  /** True of an imported file that can never be a picture. A photo from the camera is never given up on. */
  isHopeless(id: string): boolean;
  /** Resolves once every shot has become drafts or a problem. */
  settled(): Promise<void>;
}

export type Scanning = WithPictures & { intake: Intake };

export function createIntake(storage: Storage): Intake {
  const { services, store } = storage;
  const problems = createStore<Record<string, string>>(() => ({}));
  const hopeless = new Set<string>();
  const attempts = new Map<string, Promise<void>>();
  const enqueue = createQueue();
  const findOlderCopy = createOlderCopyFinder(storage);
  const binnedLastTime = disposableIds([...store.getState().drafts.values()]);

  const tidyUpLastRun = once(() =>
    store
      .write((tx) => {
        removeCards(tx, binnedLastTime);
        renewChoices(storage, tx);
      })
      .catch(noop),
  );

  async function read(shot: Shot): Promise<void> {
    await fetchPicked(storage, shot);
    const { rawPath: path, name, rotation, colour } = shot;
    const fromCamera = shot.source === 'scan';
    const start = { autoCrop: shot.autoCrop && !shot.precropped, rotation, colour, lightHint: null };
    const photo = await readPhoto(services, { path, name, fromCamera }, start);
    const sameAsOriginal = fromCamera ? null : await findOlderCopy(photo.original);
    await makeDrafts(storage, shot.id, { ...photo, sameAsOriginal });
  }

  /** Does the work in its turn, and notes a failure as the shot's problem. */
  const attempt = (id: string, work: (shot: Shot) => Promise<unknown>): Promise<void> =>
    enqueue(async () => {
      const shot = store.getState().shots.get(id);
      if (!shot) return;
      if (id in problems.getState()) problems.setState(omit(problems.getState(), id), true);
      await work(shot).catch((error: unknown) => {
        // A shot discarded meanwhile took its file along.
        if (!store.getState().shots.has(id)) return;
        if (error instanceof UnreadablePhotoError && shot.source === 'import') hopeless.add(id);
        problems.setState({ [id]: messageOf(error) });
        throw error;
      });
    });

  const finish: Intake['finish'] = async (id) => {
    if (!store.getState().shots.has(id)) return;
    if (!attempts.has(id))
      attempts.set(
        id,
        attempt(id, read).finally(() => attempts.delete(id)),
      );
    await attempts.get(id);
  };

  const settled = createWorker(async () => {
    await tidyUpLastRun();
    const shots = sortBy([...store.getState().shots.values()], 'position');
    const waiting = shots.filter(({ id }) => !(id in problems.getState()));
    // The system may clear the picker's copies at any time, so all are fetched before any is read.
    const unfetched = waiting.find(({ pickedUri }) => pickedUri);
    if (unfetched) await attempt(unfetched.id, (shot) => fetchPicked(storage, shot)).catch(noop);
    else if (waiting.length > 0) await finish(waiting[0].id).catch(noop);
    return waiting.length > 0;
  });

  const thenWork = <Result>(adding: Promise<Result>): Promise<Result> => adding.finally(() => void settled());

  store.subscribe(({ pictures, drafts }, before) => {
    if (pictures !== before.pictures && drafts.size > 0) shareLight(storage).catch(noop);
  });

  return {
    add: (photo) => thenWork(addShot(storage, photo)),
    addPicked: (photos) => thenWork(addPickedShots(storage, photos)),
    finish,
    problems,
    settled,
    isHopeless: (id) => hopeless.has(id) && store.getState().shots.has(id),
  };
}
