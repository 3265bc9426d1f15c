import type { Size } from '../base/geometry';
import { linkToArtwork } from '../base/links';
import { formatMadeOn } from '../base/made-on';
import { listArtworks } from '../library/artworks';
import type { Snapshot } from '../storage/snapshot';

/** A JSON array of `WidgetPiece`, which `targets/widget/Feed.swift` reads too. */
export const FEED_FILE = 'feed.json';

/** It holds no child's name, since anyone can see a lock screen. */
export interface WidgetPiece extends Size {
  link: string;
  /** A JPEG in the feed's own folder. */
  file: string;
  title: string;
  date: string;
}

const PIECES_SHOWN = 10;
export const HOUR = 60 * 60 * 1000;

/** The newest favourites or, with none, the newest pieces, each with the thumbnail to copy. */
export function feedOf(snapshot: Snapshot): { piece: WidgetPiece; thumbPath: string }[] {
  const all = listArtworks(snapshot);
  const favourites = all.filter(({ favourite }) => favourite);
  return (favourites.length > 0 ? favourites : all)
    .slice(0, PIECES_SHOWN)
    .flatMap(({ id, title, madeOn }) => {
      const picture = snapshot.pictures.get(id);
      if (!picture) return [];
      const { thumbPath, width, height } = picture;
      const file = thumbPath.slice(thumbPath.lastIndexOf('/') + 1);
      return {
        thumbPath,
        piece: { link: linkToArtwork(id), file, width, height, title, date: formatMadeOn(madeOn) },
      };
    });
}

/** The clock alone picks the piece, so a widget needs no memory of what it last showed. */
export const pieceAt = (pieces: WidgetPiece[], time: number): WidgetPiece | undefined =>
  pieces[Math.floor(time / HOUR) % pieces.length];
