import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { chooseColour } from '@/components/colour/colour-sheet';
import { IconButton } from '@/components/ui/button';
import { Toolbar } from '@/components/ui/tools';
import { useAction, useReportError } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { deleteArtworks, rotatePieces } from '@/core/library/artworks';
import { copyForSharing } from '@/core/pictures/share';
import type { Artwork } from '@/core/storage/records';
import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

import { confirmDeletion, useFavouriteTool } from '../library/piece-actions';
import { offerCard } from './share-card';

export function ArtworkTools({ artwork }: { artwork: Artwork }): ReactNode {
  const { id } = artwork;
  const pegline = usePegline();
  const navigation = useNavigation();
  const { share } = useServices();
  const reportError = useReportError();
  const sharing = useAction();
  const favourite = useFavouriteTool([id]);

  const send = async (): Promise<void> => share(await copyForSharing(pegline, id), 'image/jpeg');

  return (
    <Toolbar
      tools={[
        favourite,
        {
          label: 'Rotate',
          instant: true,
          icon: 'refresh-outline',
          onPress: () => rotatePieces(pegline, 'artworks', [id]).catch(reportError),
        },
        { label: 'Re-crop', icon: 'crop-outline', onPress: () => navigation.navigate('Recrop', { id }) },
        { label: 'Colour', icon: 'color-wand-outline', onPress: () => chooseColour([id]) },
        {
          label: 'Card',
          spokenLabel: 'Card with its caption',
          icon: 'mail-outline',
          onPress: () => offerCard(artwork),
        },
        { label: 'Share', icon: 'share-outline', disabled: sharing.busy, onPress: () => sharing.run(send) },
      ]}
    />
  );
}

export function DeleteButton({ id }: { id: string }): ReactNode {
  const pegline = usePegline();
  const offerUndo = useUndo();
  const { run } = useAction();
  const remove = async (): Promise<void> => {
    if (await confirmDeletion(pegline, [id])) offerUndo('Piece deleted', await deleteArtworks(pegline, [id]));
  };
  return <IconButton icon="trash-outline" label="Delete" onPress={() => run(remove)} />;
}
