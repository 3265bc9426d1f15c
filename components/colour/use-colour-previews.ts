import { useEffect, useEffectEvent, useState } from 'react';

import { cropKeyOf, lookOf, type Recipe } from '@/core/base/recipe';
import type { ColourPreviews } from '@/core/pixels/light/jobs';
import { useServices } from '@/hooks/services';

/** Neither is set while they are being made. */
interface Outcome {
  previews?: ColourPreviews;
  failed?: boolean;
}

/** A piece under each choice of colour. Choosing one doesn't make them again. */
export function useColourPreviews(recipe: Recipe | undefined): Outcome {
  const { files, pixels } = useServices();
  const [made, setMade] = useState<Outcome & { key?: string }>({});
  const key = recipe && `${cropKeyOf({ ...recipe, colour: 'asShot' })} ${recipe.rotation}`;
  const make = useEffectEvent(
    async () =>
      recipe &&
      pixels.run('previewColours', { ...lookOf(recipe), original: await files.read(recipe.originalPath) }),
  );
  useEffect(() => {
    let wanted = true;
    make().then(
      (previews) => wanted && setMade({ key, previews }),
      () => wanted && setMade({ key, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [key]);
  return made.key === key ? made : {};
}
