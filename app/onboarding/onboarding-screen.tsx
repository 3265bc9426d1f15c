import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ChildFields, useChildForm } from '@/components/pickers/child-form';
import { Appear } from '@/components/ui/appear';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustrations';
import { useSystemBack } from '@/components/ui/overlays';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { GAP, GUTTER } from '@/constants/theme';
import { createChild, listChildren, updateChild } from '@/core/library/children';
import { usePegline, useRecords, useSetting } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { restoreFromFolder } from '../backup/flows';
import { useBackupWork } from '../backup/tasks';

const PROMISES = [
  {
    icon: 'lock-closed-outline',
    label: 'Private from the start',
    detail: 'No account, no uploads and no data collected.',
  },
  {
    icon: 'phone-portrait-outline',
    label: 'Kept on this device',
    detail:
      'Art leaves it only when you share, sync or back up. On an iPhone, your own device backup includes it.',
  },
] as const;

export const useIsFirstLaunch = (): boolean => !useSetting('onboarded');

interface StepProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

function Step({ title, message, footer, children }: StepProps): ReactNode {
  const styles = useStyles();
  return (
    <Appear duration={400} style={styles.grow}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        <View style={styles.welcome}>
          <Illustration width={272} />
          <Text role="heading" variant="tabTitle" centred>
            {title}
          </Text>
          <Text color="secondary" centred>
            {message}
          </Text>
        </View>
        <View style={styles.cards}>{children}</View>
      </ScrollView>
      <View style={styles.column}>{footer}</View>
    </Appear>
  );
}

/** For a new phone. A backup brings its own children, so it ends the welcome. */
function RestoreButton(): ReactNode {
  const pegline = usePegline();
  const work = useBackupWork();
  const { run } = useAction();
  const restore = async (): Promise<void> => {
    if (await restoreFromFolder(pegline)) await pegline.settings.update({ onboarded: true });
  };
  return (
    <Button
      kind="plain"
      label={work?.label ?? 'Restore a backup'}
      busy={!!work}
      progress={work?.progress}
      onPress={() => run(restore)}
    />
  );
}

function PrivacyStep({ onNext }: { onNext(): void }): ReactNode {
  return (
    <Step
      title="Welcome to Pegline"
      message="Scan your children’s art, find any piece in a moment, and print it as books."
      footer={
        <>
          <Button label="Continue" onPress={onNext} />
          <RestoreButton />
        </>
      }
    >
      {PROMISES.map((promise) => (
        <Row key={promise.label} {...promise} />
      ))}
    </Step>
  );
}

function ChildStep({ onBack }: { onBack(): void }): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  // There is one already if an earlier try was cut short between its two writes.
  const child = useRecords(listChildren).at(0);
  const { control, handleSubmit } = useChildForm(child);
  const { run, busy } = useAction();
  useSystemBack(onBack);

  const finish = (): Promise<void> => pegline.settings.update({ onboarded: true });
  const save = handleSubmit(async (input) => {
    await (child ? updateChild(pegline, child.id, input) : createChild(pegline, input));
    await finish();
  });

  return (
    <Step
      title="Who’s the artist?"
      message="Add your first child. With a birth year, captions can say how old they were."
      footer={
        <ButtonRow
          buttons={[
            { label: 'Skip', kind: 'quiet', onPress: () => run(finish) },
            { label: 'Start', busy, onPress: () => run(save) },
          ]}
        />
      }
    >
      <Card style={styles.form}>
        <ChildFields control={control} />
      </Card>
    </Step>
  );
}

export function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const [noteRead, setNoteRead] = useState(false);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.grow}>
        {noteRead ? (
          <ChildStep onBack={() => setNoteRead(false)} />
        ) : (
          <PrivacyStep onNext={() => setNoteRead(true)} />
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  grow: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: GUTTER },
  welcome: { alignItems: 'center', gap: 8 },
  form: { padding: 20, gap: 16 },
  cards: { gap: GAP },
}));
