import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/theme';
import { creditFor } from '@/core/library/captions';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Fade } from './fade';

interface Props {
  name: string;
  ids: string[];
  shown: boolean;
  fadeMs: number;
}

export function TitleSlide({ name, ids, shown, fadeMs }: Props): ReactNode {
  const styles = useStyles();
  const credit = useRecords((records) => creditFor(records, ids));
  return (
    <Fade testID="title-slide" shown={shown} duration={fadeMs} style={styles.slide}>
      <Text variant="smallLabel" color="accent" centred style={styles.overline}>
        An exhibition
      </Text>
      <Text variant="tabTitle" centred numberOfLines={4} style={styles.name}>
        {name}
      </Text>
      <View style={styles.rule} />
      <Text color="secondary" centred>
        {credit}
      </Text>
    </Fade>
  );
}

const useStyles = themedStyles((colors) => ({
  slide: { alignItems: 'center', justifyContent: 'center', gap: 16, paddingHorizontal: GUTTER },
  overline: { letterSpacing: 3, textTransform: 'uppercase' },
  name: { fontSize: 40, lineHeight: 50, maxWidth: 640 },
  rule: { width: 56, height: 1, backgroundColor: colors.rose },
}));
