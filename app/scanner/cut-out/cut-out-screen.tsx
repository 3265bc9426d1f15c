import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/hooks/pegline';

import { DarkScreen } from '../dark-screen';
import { CutOutEditor } from './cut-out-editor';

/** For a card in Review or a saved piece. */
export function CutOutScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { goBack } = useNavigation();
  const piece = useRecords(({ drafts, artworks }) => drafts.get(id) ?? artworks.get(id));
  return (
    <DarkScreen>
      {piece ? (
        <CutOutEditor key={piece.originalPath} piece={piece} onClose={goBack} />
      ) : (
        <Screen fill title="Cut out">
          <EmptyState title="This piece has gone" message="It may have been deleted on another device.">
            <Button label="Go back" onPress={goBack} />
          </EmptyState>
        </Screen>
      )}
    </DarkScreen>
  );
}
