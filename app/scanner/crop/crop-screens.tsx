import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/hooks/pegline';

import { DarkScreen } from '../dark-screen';
import { CropEditor } from './crop-editor';

/** Takes the user through some pieces, one after another. */
function CropSeries({ title, ids }: { title: string; ids: string[] }): ReactNode {
  const { goBack } = useNavigation();
  const [index, setIndex] = useState(0);
  const piece = useRecords(({ drafts, artworks }) => drafts.get(ids[index]) ?? artworks.get(ids[index]));
  const isLast = index === ids.length - 1;
  if (!piece) {
    return (
      <Screen fill title={title}>
        <EmptyState title="This piece has gone" message="It may have been deleted on another device.">
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <DarkScreen>
      <CropEditor
        key={piece.id}
        piece={piece}
        title={title}
        subtitle={ids.length > 1 ? `${index + 1} of ${ids.length}` : undefined}
        doneLabel={isLast ? 'Done' : 'Next'}
        onDone={isLast ? goBack : () => setIndex(index + 1)}
        onCancel={goBack}
      />
    </DarkScreen>
  );
}

/** For cards in Review. */
export function CropScreen({ route }: StaticScreenProps<{ ids: string[] }>): ReactNode {
  return <CropSeries title="Crop" ids={route.params.ids} />;
}

/** For a saved piece. It starts from the original, so the crop can be widened again. */
export function RecropScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <CropSeries title="Re-crop" ids={[route.params.id]} />;
}
