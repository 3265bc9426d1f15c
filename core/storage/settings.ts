import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { entitlementSchema, FREE } from '../pro/billing';
import { createQueue } from '../queue';
import type { CoreServices } from '../services';
import { paperSchema, type Paper } from './records';

const KEY = 'pegline.settings';
const LETTER_REGIONS = /-(US|CA|MX|CL|CO|VE|PH|CR|GT|PA|DO|SV|NI|PR|BZ)\b/;

const paperForLocale = (locale: string): Paper => (LETTER_REGIONS.test(locale) ? 'letter' : 'a4');

/** A value that is missing or unreadable falls back alone, so a new setting needs no migration. */
const schema = z.object({
  deviceId: z.string().catch(''),
  onboarded: z.boolean().catch(false),
  defaultPaper: paperSchema.catch(() => paperForLocale(new Intl.DateTimeFormat().resolvedOptions().locale)),
  /** The last entitlement that the store confirmed. */
  entitlement: entitlementSchema.catch(FREE),
  /** The child that the last batch was saved for. */
  lastChildId: z.string().nullable().catch(null),
  autoShutter: z.boolean().catch(false),
  syncEnabled: z.boolean().catch(false),
  lastSyncAt: z.number().nullable().catch(null),
  lastBackupAt: z.number().nullable().catch(null),
  /** The Library has suggested a backup since the last one, and was answered. */
  backupSuggested: z.boolean().catch(false),
});

export type SettingValues = z.infer<typeof schema>;

export interface Settings extends Pick<
  StoreApi<SettingValues>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  update(patch: Partial<SettingValues>): Promise<void>;
}

export async function openSettings({ keyValues, newId }: CoreServices): Promise<Settings> {
  const stored = schema.parse(JSON.parse((await keyValues.getItem(KEY)) ?? '{}'));
  const { setState, ...values } = createStore<SettingValues>(() => stored);
  const enqueue = createQueue();
  const update: Settings['update'] = (patch) =>
    enqueue(async () => {
      await keyValues.setItem(KEY, JSON.stringify({ ...values.getState(), ...patch }));
      setState(patch);
    });
  if (!stored.deviceId) await update({ deviceId: newId() });
  return { ...values, update };
}
