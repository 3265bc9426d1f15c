import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { GAP, RADIUS, SHADOW } from '@/constants/theme';
import { ForcedScheme, themedStyles, useScheme } from '@/hooks/theme';

import { Appear } from './appear';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface ToastOptions {
  tone?: 'done' | 'info' | 'error';
  action?: { label: string; onPress(): void };
}

type Toast = ToastOptions & { message: string };

const TONES = {
  done: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

/** Below a screen's header, where it hides neither Back nor the main button, and no keyboard hides it. */
const TOP = 76;

const useToast = create<{ current: Toast | null }>(() => ({ current: null }));
const hide = (): void => useToast.setState({ current: null });

/** A passing message. It replaces the one before it. */
export function toast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  useToast.setState({ current: { message, ...options } });
}

function ToastCard({ message, tone = 'done', action }: Toast): ReactNode {
  const styles = useStyles();
  const act = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <Appear
      role={tone === 'error' ? 'alert' : 'status'}
      rise={-12}
      style={[styles.toast, !action && tone !== 'error' && styles.untouchable]}
    >
      <Icon {...TONES[tone]} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="plain" label={action.label} onPress={act} />}
      {tone === 'error' && <IconButton icon="close" label="Dismiss" onPress={hide} />}
    </Appear>
  );
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const opposite = useScheme() === 'dark' ? 'light' : 'dark';
  const shown = useToast((state) => state.current);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hide, shown.action || shown.tone === 'error' ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  return (
    <View style={[styles.host, { top: top + TOP }]}>
      <ForcedScheme value={opposite}>
        <ToastCard key={shown.message} {...shown} />
      </ForcedScheme>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.row,
    backgroundColor: colors.card,
    boxShadow: SHADOW.button,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 440, paddingHorizontal: GAP, paddingVertical: 14 },
}));
