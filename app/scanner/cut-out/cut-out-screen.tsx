import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRecords } from '@/hooks/pegline';

import { DarkScreen } from '../dark-screen';
import { PieceGone } from '../crop/crop-screens';
import { CutOutEditor } from './cut-out-editor';

/** For a card in Review or a saved piece. */
export function CutOutScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { goBack } = useNavigation();
  const piece = useRecords(({ drafts, artworks }) => drafts.get(id) ?? artworks.get(id));
  if (!piece) return <PieceGone title="Cut out" />;
  return (
    <DarkScreen>
      <CutOutEditor key={piece.originalPath} piece={piece} onClose={goBack} />
    </DarkScreen>
  );
}
