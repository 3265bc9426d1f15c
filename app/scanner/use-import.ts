import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useReportError } from '@/components/use-action';
import type { Pegline } from '@/core/pegline';
import { addPhotos } from '@/core/scanning/batch';
import type { PickedPhoto } from '@/hooks/capture-services';
import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

/** In a retake the first photo takes the card's place. Any others join the batch. */
async function importPhotos(
  pegline: Pegline,
  photos: PickedPhoto[],
  openReview: () => void,
  replaces?: string,
): Promise<void> {
  if (photos.length === 0) return;
  await addPhotos(
    pegline,
    photos.map((photo, index) => ({ ...photo, source: 'import', ...(index === 0 && { replaces }) })),
  );
  openReview();
}

/** Opens the system's photo picker, and takes what was picked to Review. */
export function useImport(openReview?: () => void, replaces?: string): () => Promise<void> {
  const pegline = usePegline();
  const { pickPhotos } = useServices();
  const navigation = useNavigation();
  return async () =>
    importPhotos(pegline, await pickPhotos(), openReview ?? (() => navigation.navigate('Review')), replaces);
}

/** At launch, finishes an import during which Android closed the app. */
export function useRecoveredImport(): void {
  const pegline = usePegline();
  const { recoverPickedPhotos } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  const recover = useEffectEvent(() =>
    recoverPickedPhotos()
      .then((photos) => importPhotos(pegline, photos, () => navigation.navigate('Review')))
      .catch(reportError),
  );
  useEffect(() => void recover(), []);
}
