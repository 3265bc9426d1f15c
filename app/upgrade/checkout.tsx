import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useAction } from '@/components/use-action';
import { messageOf } from '@/core/base/errors';
import { proProduct, purchasePro, restorePro } from '@/core/pro/purchases';
import type { Product } from '@/core/services/billing';
import { usePegline } from '@/hooks/pegline';

const WAYS = {
  purchase: { unlock: purchasePro, done: 'Welcome to Pegline Pro' },
  restore: { unlock: restorePro, done: 'Pegline Pro is restored' },
};

/** The price, Purchase and Restore. Once Pro is unlocked, the user is back where they were. */
export function Checkout(): ReactNode {
  const navigation = useNavigation();
  const pegline = usePegline();
  const [offer, setOffer] = useState<Product | 'asking' | 'unknown'>('asking');
  const [problem, setProblem] = useState<string | null>(null);
  const [way, setWay] = useState<keyof typeof WAYS>('purchase');
  const { run, busy } = useAction();

  useEffect(() => {
    if (offer !== 'asking') return;
    proProduct(pegline).then(setOffer, (error: unknown) => {
      setOffer('unknown');
      setProblem(messageOf(error));
    });
  }, [pegline, offer]);

  const askAgain = (): void => {
    setProblem(null);
    setOffer('asking');
  };
  const unlockBy = (chosen: keyof typeof WAYS): void =>
    run(() => {
      setWay(chosen);
      setProblem(null);
      return WAYS[chosen].unlock(pegline).then(
        () => {
          toast(WAYS[chosen].done);
          if (navigation.isFocused()) navigation.goBack();
        },
        (error: unknown) => {
          // The store may answer long after the user has gone on to another screen.
          if (navigation.isFocused()) setProblem(messageOf(error));
          else toast(messageOf(error), { tone: 'error' });
        },
      );
    });

  return (
    <>
      {!!problem && <Notice tone={pegline.services.billing ? 'error' : 'info'} message={problem} />}
      {offer !== 'unknown' && (
        <Text variant="sheetTitle" centred>
          {offer === 'asking' ? 'Asking the store…' : offer.price}
        </Text>
      )}
      {pegline.services.billing && (
        <ButtonRow
          buttons={[
            {
              label: 'Restore',
              kind: 'quiet',
              busy: busy && way === 'restore',
              onPress: () => unlockBy('restore'),
            },
            offer === 'unknown'
              ? { label: 'Try again', onPress: askAgain }
              : {
                  label: 'Purchase',
                  disabled: offer === 'asking',
                  busy: busy && way === 'purchase',
                  onPress: () => unlockBy('purchase'),
                },
          ]}
        />
      )}
    </>
  );
}
