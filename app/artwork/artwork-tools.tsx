import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Toolbar } from '@/components/ui/tools';
import { useAction, useReportError } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { deleteArtworks, rotatePieces } from '@/core/library/artworks';
import { copyForSharing } from '@/core/pictures/share';
import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

import { confirmDeletion, useFavouriteTool } from '../library/piece-actions';

export function ArtworkTools({ id }: { id: string }): ReactNode {
  const pegline = usePegline();
  const navigation = useNavigation();
  const { share } = useServices();
  const reportError = useReportError();
  const offerUndo = useUndo();
  const sharing = useAction();
  const deleting = useAction();
  const favourite = useFavouriteTool([id]);

  const send = async (): Promise<void> => share(await copyForSharing(pegline, id), 'image/jpeg');
  const remove = async (): Promise<void> => {
    if (await confirmDeletion(pegline, [id])) offerUndo('Piece deleted', await deleteArtworks(pegline, [id]));
  };

  return (
    <Toolbar
      tools={[
        favourite,
        {
          label: 'Rotate',
          icon: 'refresh-outline',
          onPress: () => rotatePieces(pegline, 'artworks', [id]).catch(reportError),
        },
        { label: 'Re-crop', icon: 'crop-outline', onPress: () => navigation.navigate('Recrop', { id }) },
        { label: 'Share', icon: 'share-outline', disabled: sharing.busy, onPress: () => sharing.run(send) },
        { label: 'Delete', icon: 'trash-outline', onPress: () => deleting.run(remove) },
      ]}
    />
  );
}
