import { NavigationContainer } from '@react-navigation/native';
import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { OverlayHost } from '@/components/ui/overlays';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAction } from '@/components/use-action';
import { ServicesContext, type Services } from '@/hooks/services';
import { useStayAwake } from '@/hooks/stay-awake';

import type { Check, Subject } from './check';
import { CONTRACT, runCheck, type Outcome } from './contract';
import { useCamera } from './use-camera';
import { useSound } from './use-sound';

type Props = Pick<Subject, 'skia' | 'isPhone'> & { services: Services };
type Shown = Outcome | { result: 'waiting' | 'running'; detail?: string };

const LOOKS: Record<Shown['result'], { word: string; icon: IconName }> = {
  waiting: { word: 'Not run', icon: 'ellipse-outline' },
  running: { word: 'Running…', icon: 'hourglass-outline' },
  passed: { word: 'Passed', icon: 'checkmark-circle' },
  failed: { word: 'Failed', icon: 'close-circle' },
  skipped: { word: 'Skipped', icon: 'remove-circle-outline' },
};

const [ASKING, UNATTENDED] = partition(CONTRACT, 'asks');

function Checks(props: Props): ReactNode {
  const [shown, setShown] = useState<Record<string, Shown>>({});
  const { run, busy } = useAction();
  const { withCamera, liveView } = useCamera(props.services.camera);
  const subject = { ...props, withCamera, sound: useSound(), pickPhotos: props.services.pickPhotos };
  useStayAwake(busy);

  const start = (checks: Check[]): void =>
    run(async () => {
      for (const check of checks) {
        const show = (next: Shown): void => setShown((all) => ({ ...all, [check.name]: next }));
        show({ result: 'running' });
        show(await runCheck(check, subject));
      }
    });

  function rowFor(check: Check): ReactNode {
    const { result, detail } = shown[check.name] ?? { result: 'waiting', detail: check.asks };
    const { word, icon } = LOOKS[result];
    return (
      <Row
        key={check.name}
        icon={icon}
        label={check.name}
        detail={detail ? `${word}. ${detail}` : word}
        danger={result === 'failed'}
        onPress={() => start([check])}
      />
    );
  }

  const { passed = 0, failed = 0, skipped = 0 } = countBy(shown, 'result');
  return (
    <Screen
      tab
      title="Service checks"
      subtitle={`Of ${CONTRACT.length}: ${passed} passed, ${failed} failed, ${skipped} skipped`}
      footer={liveView}
    >
      <Button label="Run these" icon="play" busy={busy} onPress={() => start(UNATTENDED)} />
      {UNATTENDED.map(rowFor)}
      <Section title="Tap each of these">{ASKING.map(rowFor)}</Section>
    </Screen>
  );
}

/** Runs the contract on the services that it is handed, and shows how each check went. */
export const ChecksScreen = (props: Props): ReactNode => (
  <SafeAreaProvider>
    <ServicesContext value={props.services}>
      <NavigationContainer>
        <OverlayHost>
          <Checks {...props} />
        </OverlayHost>
      </NavigationContainer>
    </ServicesContext>
  </SafeAreaProvider>
);
