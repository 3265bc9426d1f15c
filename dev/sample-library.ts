import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { toMadeOn } from '@/core/base/made-on';
import { cropKeyOf, UNTOUCHED, type Recipe } from '@/core/base/recipe';
import { CRAYONS } from '@/core/library/children';
import { ALBUM, appendItems } from '@/core/library/collections';
import { isPro } from '@/core/pro/limits';
import type { Storage } from '@/core/storage/storage';
import type { Transaction } from '@/core/storage/transaction';

import { drawingSize, originalSize, subjectOf, SUBJECTS, type SampleKind } from './art/catalogue';
import { laySheet, trueCrop } from './art/curl';

export type SampleSource = (kind: SampleKind, seed: number) => Promise<Uint8Array>;

export interface SampleOptions {
  pieces?: number;
  /** At most three. By default two on Pro, and one otherwise. */
  children?: number;
  albums?: number;
  /** Whether every fifth piece is a favourite. */
  favourites?: boolean;
  /** Stores every picture at a thumbnail's size, so that thousands fit. */
  small?: boolean;
  /**
   * Each piece is a real scan: a recipe on an uncropped photo of curled paper in kitchen light. Its drawing shows
   * until the picture maker has followed the recipe. Otherwise the drawing is the original, which is far quicker.
   */
  scanned?: boolean;
}

const CHILDREN = [
  { name: 'Zoë', age: 8, colour: CRAYONS.Teal },
  { name: 'Søren', age: 7, colour: CRAYONS.Orange },
  { name: 'Mina', age: 6, colour: CRAYONS.Purple },
];
const ALBUMS = ['Fridge door', 'Kindergarten', 'Rainy days'];
const DISTINCT_DRAWINGS = 2 * SUBJECTS.length;
const DAY = 24 * 60 * 60 * 1000;
const SPAN = 4 * 365 * DAY;

function addChildren(tx: Transaction, count: number): string[] {
  const year = new Date(tx.now).getFullYear();
  return CHILDREN.slice(0, count).map(
    ({ name, age, colour }, index) =>
      tx.put('children', `sample-child-${index}`, {
        name,
        colour,
        birthYear: year - age,
        createdAt: tx.now + index,
      }).id,
  );
}

function addAlbums(tx: Transaction, count: number, artworkIds: string[]): void {
  for (const index of range(count)) {
    const name = ALBUMS[index] ?? `Album ${index + 1}`;
    const { id } = tx.put('albums', `sample-album-${index}`, {
      name,
      childId: null,
      coverArtworkId: null,
      createdAt: tx.now,
    });
    appendItems(
      tx,
      ALBUM,
      id,
      // Each round of the subjects starts one album further on, so that an album isn't all houses.
      artworkIds.filter((_, piece) => (piece + Math.floor(piece / SUBJECTS.length)) % (count + 1) === index),
    );
  }
}

function scanOf(seed: number): Partial<Recipe> {
  const photo = originalSize(seed);
  return {
    originalWidth: photo.width,
    originalHeight: photo.height,
    ...trueCrop(laySheet(seed, photo)),
    colour: 'auto',
  };
}

/** Fills a library with generated drawings made over four years. Returns their ids, newest first. */
export function loadSampleLibrary(
  storage: Storage,
  source: SampleSource,
  options: SampleOptions = {},
): Promise<string[]> {
  const {
    pieces = DISTINCT_DRAWINGS,
    children = isPro(storage) ? 2 : 1,
    albums = 3,
    favourites = true,
    small = false,
    scanned = false,
  } = options;
  const drawing = memoize((seed: number) =>
    Promise.all([
      source(small ? 'thumb' : 'drawing', seed),
      source('thumb', seed),
      scanned ? source('original', seed) : null,
    ]),
  );

  return storage.fileKeeper.withNewFiles(async (newFiles) => {
    const writeFiles = async (index: number): Promise<string[]> => {
      const [picture, thumb, original] = await drawing(index % DISTINCT_DRAWINGS);
      return Promise.all([
        newFiles.write('originals', 'jpg', original ?? picture),
        newFiles.write('pictures', 'jpg', picture),
        newFiles.write('thumbs', 'jpg', thumb),
      ]);
    };
    const written: string[][] = [];
    for (const batch of chunk(range(pieces), 16)) written.push(...(await Promise.all(batch.map(writeFiles))));

    return storage.store.write((tx) => {
      const childIds = addChildren(tx, children);
      const ids = written.map(([originalPath, imagePath, thumbPath], index) => {
        const { title, note, tags } = subjectOf(index);
        const { width, height } = drawingSize(index, small ? 400 : undefined);
        const drawn = {
          ...UNTOUCHED,
          originalPath,
          originalWidth: width,
          originalHeight: height,
          standIn: false,
        };
        const artwork = tx.put('artworks', storage.services.newId(), {
          ...drawn,
          ...(scanned && scanOf(index % DISTINCT_DRAWINGS)),
          childId: childIds[index % childIds.length] ?? null,
          title: index < SUBJECTS.length ? title : `${title} ${Math.floor(index / SUBJECTS.length) + 1}`,
          note: index < SUBJECTS.length ? note : '',
          tags: [...tags],
          madeOn: toMadeOn(tx.now - 20 * DAY - (index / pieces) * SPAN, index % 4 === 3 ? 'month' : 'day'),
          favourite: favourites && index % 5 === 0,
          source: 'scan',
          createdAt: tx.now - DAY - index * 1000,
        });
        return tx.put('pictures', artwork.id, {
          imagePath,
          thumbPath,
          width,
          height,
          rotation: 0,
          cropKey: cropKeyOf(drawn),
        }).id;
      });
      addAlbums(tx, albums, ids);
      return ids;
    });
  });
}
