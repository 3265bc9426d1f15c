import { useNavigation } from '@react-navigation/native';

import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

/** Opens the system's photo picker, and takes what was picked to Review. */
export function useImport(): () => Promise<void> {
  const { intake } = usePegline();
  const { pickPhotos } = useServices();
  const navigation = useNavigation();
  return async () => {
    const photos = await pickPhotos();
    for (const photo of photos) await intake.add({ ...photo, source: 'import' });
    if (photos.length > 0) navigation.navigate('Review');
  };
}
