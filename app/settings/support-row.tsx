import { composeAsync } from 'expo-mail-composer';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { present } from '@/components/ui/overlays';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { SUPPORT_ADDRESS } from '@/constants/publisher';
import { useIsPro } from '@/hooks/pegline';
import { version } from '@/package.json';

/** For a device with no mail account, on which the composer won't open. */
const showAddress = (subject: string): Promise<void> =>
  present<void>((close) => (
    <Sheet title="Write to us" onClose={close}>
      <Text>Mail isn’t set up on this device. You can write from anywhere to:</Text>
      <Text selectable variant="cardTitle">
        {SUPPORT_ADDRESS}
      </Text>
      <Text selectable variant="small" color="secondary">
        Subject: {subject}
      </Text>
    </Sheet>
  ));

export function SupportRow(): ReactNode {
  const isPro = useIsPro();
  const { run } = useAction();
  const subject = `${isPro ? '[Priority] ' : ''}Pegline support`;
  const body = `\n\nPegline ${version}, ${Platform.OS} ${Platform.Version}`;
  const write = (): Promise<unknown> =>
    composeAsync({ recipients: [SUPPORT_ADDRESS], subject, body }).catch(() => showAddress(subject));
  return (
    <Row
      icon="mail-outline"
      label="Contact support"
      detail={isPro ? 'With Pro, your mail is marked priority' : 'Questions and ideas are welcome'}
      onPress={() => run(write)}
    />
  );
}
