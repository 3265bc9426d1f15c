export const linkToArtwork = (id: string): string => `pegline://artwork/${id}`;

/** The piece that a link names, or null for any other address. */
export const artworkIdIn = (link: string): string | null =>
  /\/artwork\/([\w-]+)\/?(?:[?#]|$)/.exec(link)?.[1] ?? null;
