import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { Turning } from '@/components/art/turning';
import { Notice } from '@/components/ui/notice';
import type { Size } from '@/core/base/geometry';
import { cropKeyOf } from '@/core/base/recipe';
import { recipeOf } from '@/core/pictures/picture-maker';
import { useLatestResult } from '@/hooks/latest-result';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles, useColors } from '@/hooks/theme';

/** Lies over the place of a picture that is being made, or that couldn't be. */
export function PictureAwaited({ failure }: { failure: string | undefined }): ReactNode {
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.over]}>
      {failure ? (
        <Notice tone="error" message={failure} />
      ) : (
        <ActivityIndicator aria-label="Straightening" color={accent} style={styles.spinner} />
      )}
    </View>
  );
}

/** A piece as it will be kept. While it is on screen, its picture is made ahead of the others. */
export function ResultPicture({ id, box }: { id: string; box: Size }): ReactNode {
  const { pictureMaker } = usePegline();
  const { cropKey, madeBy, rotation } = useRecords((records) => {
    const recipe = recipeOf(records, id);
    return {
      cropKey: recipe && cropKeyOf(recipe),
      madeBy: records.pictures.get(id)?.cropKey,
      rotation: recipe?.rotation ?? 0,
    };
  });
  const { failure } = useLatestResult(`${id} ${cropKey}`, () => pictureMaker.finish(id));

  return (
    <View>
      <Turning id={id} rotation={rotation}>
        <ArtPicture full id={id} box={box} />
      </Turning>
      {(!cropKey || cropKey !== madeBy) && <PictureAwaited failure={failure} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  over: { justifyContent: 'center', padding: 8 },
  spinner: { alignSelf: 'center', padding: 12, borderRadius: 24, backgroundColor: colors.card },
}));
