import type { ReactNode } from 'react';

import { Tool } from '@/components/ui/tools';
import { useReportError } from '@/components/use-action';
import { rotatePieces } from '@/core/library/artworks';
import { adjustPiece } from '@/core/scanning/adjustments';
import type { Draft } from '@/core/storage/local-records';
import type { Artwork } from '@/core/storage/records';
import { usePegline } from '@/hooks/pegline';

export function RotateTool({ piece }: { piece: Draft | Artwork }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const table = 'foundQuad' in piece ? 'drafts' : 'artworks';
  return (
    <Tool
      icon="refresh-outline"
      label="Rotate"
      onPress={() => rotatePieces(pegline, table, [piece.id]).catch(reportError)}
    />
  );
}

export function BrightenTool({
  piece,
  onChange,
}: {
  piece: Draft | Artwork;
  onChange?: () => void;
}): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  return (
    <Tool
      role="switch"
      icon="sunny-outline"
      label="Brighten"
      spokenLabel="Brighten paper"
      checked={piece.colour !== 'asShot'}
      onPress={() =>
        adjustPiece(pegline, piece.id, ({ colour }) => ({
          colour: colour === 'asShot' ? 'auto' : 'asShot',
        })).then(onChange, reportError)
      }
    />
  );
}
