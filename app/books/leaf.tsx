import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SHADOW } from '@/constants/theme';
import type { Page } from '@/core/books/page';
import { themedStyles } from '@/hooks/theme';

import { PageView } from './page-view';

/** The shadow in the fold is drawn as bands of these shares of the page's width, one over another. */
const FOLD_BANDS = [0.006, 0.016, 0.03, 0.05];

interface Props {
  page: Page;
  width: number;
  name: string;
  /** The edge at which it is bound to the facing page. */
  fold?: 'left' | 'right';
  /** Touch areas, laid over the page. */
  children?: ReactNode;
}

/** A page as it lies in an open book, with its name under it. */
export function Leaf({ page, width, name, fold, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={{ width }}>
      <View style={styles.paper}>
        <PageView page={page} width={width} />
        {fold &&
          FOLD_BANDS.map((share) => (
            <View key={share} style={[styles.band, { [fold]: 0, width: width * share }]} />
          ))}
        {children}
      </View>
      <Text variant="meta" color="secondary" centred style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: { boxShadow: `${SHADOW.paper}, ${SHADOW.card}` },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.scrim,
    opacity: 0.045,
    pointerEvents: 'none',
  },
  name: { marginTop: 6 },
}));
