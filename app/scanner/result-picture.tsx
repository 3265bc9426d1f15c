import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { Turning } from '@/components/art/turning';
import { Notice } from '@/components/ui/notice';
import { messageOf } from '@/core/base/errors';
import type { Size } from '@/core/base/geometry';
import { cropKeyOf } from '@/core/base/recipe';
import { recipeOf } from '@/core/pictures/picture-maker';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles, useColors } from '@/hooks/theme';

/** A piece as it will be kept. While it is on screen, its picture is made ahead of the others. */
export function ResultPicture({ id, box }: { id: string; box: Size }): ReactNode {
  const styles = useStyles();
  const { accent } = useColors();
  const { pictureMaker } = usePegline();
  const { cropKey, madeBy, rotation } = useRecords((records) => {
    const recipe = recipeOf(records, id);
    return {
      cropKey: recipe && cropKeyOf(recipe),
      madeBy: records.pictures.get(id)?.cropKey,
      rotation: recipe?.rotation ?? 0,
    };
  });
  const [failure, setFailure] = useState<{ cropKey: string; message: string }>();
  useEffect(() => {
    if (cropKey)
      pictureMaker.finish(id).catch((error: unknown) => setFailure({ cropKey, message: messageOf(error) }));
  }, [pictureMaker, id, cropKey]);

  return (
    <View>
      <Turning id={id} rotation={rotation}>
        <ArtPicture full id={id} box={box} />
      </Turning>
      {(!cropKey || cropKey !== madeBy) && (
        <View style={[StyleSheet.absoluteFill, styles.over]}>
          {failure && failure.cropKey === cropKey ? (
            <Notice tone="error" message={failure.message} />
          ) : (
            <ActivityIndicator aria-label="Straightening" color={accent} style={styles.spinner} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  over: { justifyContent: 'center' },
  spinner: { alignSelf: 'center', padding: 12, borderRadius: 24, backgroundColor: colors.card },
}));
