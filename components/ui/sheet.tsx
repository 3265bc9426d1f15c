import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { Appear } from './appear';
import { IconButton } from './button';
import { useSystemBack } from './overlays';
import { takeTap } from './tap-guard';
import { Text } from './text';

interface Props {
  title: string;
  onClose(): void;
  /** A question in the middle of the screen, in place of a sheet at its foot. */
  dialog?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of what `present` shows. */
export function Sheet({ title, onClose, dialog, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const close = (): void => onClose();
  useSystemBack(close);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, dialog && styles.middle, { paddingTop: insets.top + GUTTER }]}
    >
      <Appear style={[StyleSheet.absoluteFill, styles.scrim]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => takeTap(event) && close()}
          style={StyleSheet.absoluteFill}
        />
      </Appear>
      <Appear
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={close}
        rise={dialog ? 12 : 48}
        style={[styles.sheet, dialog ? styles.dialog : { paddingBottom: insets.bottom + GAP }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="sheetTitle" style={styles.title}>
            {title}
          </Text>
          {!dialog && <IconButton icon="close" label="Close" onPress={close} />}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {!!footer && <View style={styles.content}>{footer}</View>}
      </Appear>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  middle: { justifyContent: 'center', paddingHorizontal: 16 },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  dialog: { maxWidth: 420, borderRadius: RADIUS.card, paddingBottom: GAP, marginBottom: GUTTER },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 14,
    paddingTop: 20,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: GAP },
}));
