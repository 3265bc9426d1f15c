import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GAP, RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/announcement';
import { themedStyles } from '@/hooks/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  message: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  /** What the user can do about it. */
  children?: ReactNode;
}

/** A message that stays in the page. */
export function Notice({ message, tone = 'info', icon, children }: Props): ReactNode {
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View role={isError ? 'alert' : undefined} style={styles.notice}>
      <View style={styles.line}>
        <Icon
          name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
          size={20}
          color={isError ? 'danger' : 'accent'}
        />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { padding: 14, gap: GAP, borderRadius: RADIUS.button, backgroundColor: colors.inset },
  line: { flexDirection: 'row', gap: 10 },
  message: { flex: 1 },
}));
