import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';

import type { IconName } from '@/components/ui/icon';
import { isWholePhoto, WHOLE_PHOTO } from '@/core/base/geometry';
import { adjustPiece, foundCropOf } from '@/core/scanning/adjustments';
import { undoRetake } from '@/core/scanning/bin';
import { canSplit, joinPieces, piecesOfPhoto, splitIntoPieces } from '@/core/scanning/pieces';
import { isCropOffered, isUntidy, tidyImports } from '@/core/scanning/tidy';
import type { Draft } from '@/core/storage/local-records';
import { usePegline, useRecords } from '@/hooks/pegline';

import { useOfferUndo } from '../use-offer-undo';

export interface Offer {
  label: string;
  icon: IconName;
  /** Too rarely wanted to stand on the card. */
  menuOnly?: boolean;
  take(): Promise<unknown> | void;
}

/** What else can be made of a card's photo, the likeliest first. */
export function useOffers(draft: Draft): Offer[] {
  const navigation = useNavigation();
  const pegline = usePegline();
  const offerUndo = useOfferUndo();
  const { id, cropQuad, cutOut, foundPieces, replaces } = draft;
  const { isRetake, isOneOfSeveral, splits } = useRecords((records) => ({
    isRetake: !!replaces && records.drafts.has(replaces),
    isOneOfSeveral: piecesOfPhoto(records, draft).length > 1,
    splits: canSplit(records, draft),
  }));
  const found = foundCropOf(draft);
  const tidySplits = splits && isCropOffered(draft);

  return compact<Offer>([
    isRetake && { label: 'Undo retake', icon: 'arrow-undo-outline', take: () => undoRetake(pegline, id) },
    splits && {
      label: `Split into ${foundPieces.length} pieces`,
      icon: 'grid-outline',
      take: () => (tidySplits ? tidyImports(pegline, [id]) : splitIntoPieces(pegline, id)),
    },
    isUntidy(draft) &&
      !tidySplits && { label: 'Tidy', icon: 'sparkles-outline', take: () => tidyImports(pegline, [id]) },
    isOneOfSeveral && {
      label: 'It’s one piece',
      icon: 'contract-outline',
      take: async () => offerUndo('Joined into one piece', await joinPieces(pegline, id)),
    },
    {
      label: cutOut ? 'Edit cut-out' : 'Cut out',
      icon: 'cut-outline',
      menuOnly: !!found && !cutOut && !(draft.cropChosen && isWholePhoto(cropQuad)),
      take: () => navigation.navigate('CutOut', { id }),
    },
    found &&
      !splits &&
      !isEqual(found.cropQuad, cropQuad) && {
        label: 'Auto crop',
        icon: 'scan-outline',
        menuOnly: isCropOffered(draft),
        take: () => adjustPiece(pegline, id, () => found),
      },
    (!!cutOut || !isWholePhoto(cropQuad)) && {
      label: 'Whole photo',
      icon: 'expand-outline',
      take: () => adjustPiece(pegline, id, () => ({ cropQuad: WHOLE_PHOTO })),
    },
    {
      label: 'Another piece from this photo',
      icon: 'duplicate-outline',
      menuOnly: true,
      take: () => navigation.navigate('Crop', { ids: [id], another: true }),
    },
  ]);
}
