import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ADD_BUTTON_CLEARANCE, COLUMN_WIDTH, GAP, GUTTER, TOUCH } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { Appear } from './appear';
import { IconButton } from './button';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  /** The content shows the title itself, so the header only names the screen to a screen reader. */
  untitled?: boolean;
  /** A tab has a larger title and no Back button. */
  tab?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** The children bring their own list and gutters, and take the whole width. Otherwise they scroll in a column. */
  fill?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  untitled,
  tab,
  actions,
  footer,
  fill,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab ? 0 : insets.bottom,
  };
  // On iOS, only a list that makes room for the keyboard itself also scrolls to the field being typed in.
  const listMakesRoom = Platform.OS === 'ios' && !fill && !footer;
  return (
    <KeyboardAvoidingView enabled={!listMakesRoom} behavior="padding" style={styles.page}>
      <Appear duration={400} style={[styles.grow, safeArea]}>
        <View style={[styles.header, !tab && styles.pushed, untitled && styles.low, !fill && styles.column]}>
          {!tab && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
          <View style={styles.grow}>
            {untitled ? (
              <View accessible role="heading" aria-label={title} style={styles.blank} />
            ) : (
              <Text role="heading" variant={tab ? 'tabTitle' : 'screenTitle'} numberOfLines={2}>
                {title}
              </Text>
            )}
            {!!subtitle && (
              <Text variant="small" color="secondary">
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {fill ? (
          <View style={styles.grow}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets={listMakesRoom}
            contentContainerStyle={[styles.content, styles.column, tab && styles.clearOfAdd]}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={[styles.footer, styles.column]}>{footer}</View>}
      </Appear>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  grow: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: GAP,
  },
  pushed: { paddingLeft: 8, paddingRight: 16 },
  low: { paddingTop: 8, paddingBottom: 0, paddingRight: 8 },
  blank: { height: TOUCH },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
  clearOfAdd: { paddingBottom: ADD_BUTTON_CLEARANCE },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: GAP },
}));
