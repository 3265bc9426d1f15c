import type { Page } from '@playwright/test';

/** Puts an exhibition of these pieces into the app that is open in the page. */
export function loadExhibition(page: Page, name: string, artworkIds: string[]): Promise<void> {
  return page.evaluate(
    (show) =>
      window.dev.pegline.store.write((tx) => {
        const fields = { name: show.name, slideSeconds: 5, showCaptions: true, createdAt: tx.now };
        const { id: exhibitionId } = tx.put('exhibitions', crypto.randomUUID(), fields);
        show.artworkIds.forEach((artworkId, position) =>
          tx.put('exhibitionItems', `${exhibitionId}_${artworkId}`, { exhibitionId, artworkId, position }),
        );
      }),
    { name, artworkIds },
  );
}
