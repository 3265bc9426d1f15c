import { requireNativeModule } from 'expo';

/** `modules/phone-id`. The id never leaves the phone. */
interface PhoneId {
  read(): Promise<string | null>;
}

/** A phone too full to note its id must still open the library. */
export const phoneId = (): Promise<string | null> =>
  requireNativeModule<PhoneId>('PhoneId')
    .read()
    .catch(() => null);
