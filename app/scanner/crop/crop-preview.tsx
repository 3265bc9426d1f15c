import type { ReactNode } from 'react';

import { GUTTER } from '@/constants/theme';
import { fitInside, turnedSize } from '@/core/base/geometry';
import { cropKeyOf, lookOf, type Recipe } from '@/core/base/recipe';
import { useLatestResult } from '@/hooks/latest-result';
import { useServices } from '@/hooks/services';

import { Measured } from '../measured';
import { PictureAwaited } from '../result-picture';
import { TurnedPicture } from './original-photo';

/** The picture that an unsaved recipe would give. It is turned on screen, so Rotate shows at once. */
export function CropPreview({ recipe }: { recipe: Recipe }): ReactNode {
  const { files, pixels } = useServices();
  const { originalPath, rotation } = recipe;
  const { result, failure } = useLatestResult(cropKeyOf(recipe), async () =>
    pixels.run('renderPreview', { ...lookOf(recipe), original: await files.read(originalPath) }),
  );
  return (
    <Measured>
      {({ width, height }) =>
        result ? (
          <TurnedPicture
            uri={result.uri}
            rotation={rotation}
            size={fitInside(turnedSize(result, rotation), {
              width: width - 2 * GUTTER,
              height: height - GUTTER,
            })}
          />
        ) : (
          <PictureAwaited failure={failure} />
        )
      }
    </Measured>
  );
}
