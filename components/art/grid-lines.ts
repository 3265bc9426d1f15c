import chunk from 'lodash/chunk';
import { useMemo } from 'react';

import type { Section } from '@/core/library/browse';
import { hangRows, type WallRow } from '@/core/library/wall';
import { shownSize } from '@/core/pictures/shapes';
import { derived } from '@/core/storage/derived';
import { useRecords } from '@/hooks/pegline';

import { CELL_GAP, useGridGeometry } from './grid-geometry';

/** A section's heading, or a row of its pieces. */
export interface Line {
  section: Section;
  row?: WallRow;
  offset: number;
  length: number;
}

/** Rows fitted to each piece's shape, or else rows of equal squares. */
export function useGridLines(sections: Section[], squares: boolean): Line[] {
  const { columns, side, wallWidth, usualHeight, captionHeight, headingHeight } = useGridGeometry();
  const query = useMemo(
    () =>
      derived(['artworks', 'pictures'], (records) => {
        const shapeOf = (id: string): number => {
          const size = shownSize(records, id);
          return size ? size.width / size.height : 1;
        };
        const rowsOf = (ids: string[]): WallRow[] =>
          squares
            ? chunk(ids, columns).map((row, index) => ({
                start: index * columns,
                height: side,
                widths: row.map(() => side),
              }))
            : hangRows(ids.map(shapeOf), { width: wallWidth, gap: CELL_GAP, usualHeight });

        const lines: Line[] = [];
        let offset = 0;
        const add = (section: Section, length: number, row?: WallRow): void => {
          lines.push({ section, row, offset, length });
          offset += length;
        };
        for (const section of sections) {
          if (section.title) add(section, headingHeight);
          for (const row of rowsOf(section.ids)) add(section, Math.ceil(row.height + captionHeight), row);
        }
        return lines;
      }),
    [sections, squares, columns, side, wallWidth, usualHeight, captionHeight, headingHeight],
  );
  return useRecords(query);
}
