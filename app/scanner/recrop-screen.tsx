import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ArtPicture } from '@/components/art/art-picture';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/components/use-action';
import { WHOLE_PHOTO } from '@/core/pictures/geometry';
import { usePegline } from '@/hooks/pegline';

export function RecropScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const navigation = useNavigation();
  const { store } = usePegline();
  const { run } = useAction();
  const keepAll = async (): Promise<void> => {
    await store.write((tx) => tx.update('artworks', id, { cropQuad: WHOLE_PHOTO }));
    navigation.goBack();
  };
  return (
    <Screen title="Re-crop" footer={<Button label="Whole photo" onPress={() => run(keepAll)} />}>
      <ArtPicture full id={id} box={{ width: 272, height: 272 }} />
    </Screen>
  );
}
