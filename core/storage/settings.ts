import attempt from 'lodash/attempt';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue } from '../base/queue';
import type { CoreServices } from '../services';
import { entitlementSchema, FREE } from '../services/billing';
import { paperSchema, type PaperSize } from './records';

const KEY = 'pegline.settings';
const LETTER_REGIONS = /-(US|CA|MX|CL|CO|VE|PH|CR|GT|PA|DO|SV|NI|PR|BZ)\b/;

const paperForLocale = (locale: string): PaperSize => (LETTER_REGIONS.test(locale) ? 'letter' : 'a4');

/** A value that is missing or unreadable falls back alone, so a new setting needs no migration. */
const schema = z.object({
  deviceId: z.string().catch(''),
  /** The phone that `deviceId` was made on. */
  phoneId: z.string().nullable().catch(null),
  onboarded: z.boolean().catch(false),
  defaultPaper: paperSchema.catch(() => paperForLocale(new Intl.DateTimeFormat().resolvedOptions().locale)),
  /** The last entitlement that the store confirmed. */
  entitlement: entitlementSchema.catch(FREE),
  /** The child that the last batch was saved for. */
  lastChildId: z.string().nullable().catch(null),
  /** The Library's sort, as last chosen. */
  librarySort: z.string().catch(''),
  autoShutter: z.boolean().catch(false),
  syncEnabled: z.boolean().catch(false),
  lastSyncAt: z.number().nullable().catch(null),
  lastBackupAt: z.number().nullable().catch(null),
  /** Since the last backup: a large batch was saved, or the Library's suggestion was answered, or neither. */
  backupSuggestion: z.enum(['due', 'answered', 'none']).catch('none'),
  /** A damaged database was set aside, and the user hasn't been told yet. */
  databaseSetAside: z.boolean().catch(false),
  /** A finished recording that is still in the recorder's folder, and the path that it is to have. */
  waitingRecording: z.object({ uri: z.string(), path: z.string() }).nullable().catch(null),
});

export type SettingValues = z.infer<typeof schema>;

export interface Settings extends Pick<
  StoreApi<SettingValues>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  update(patch: Partial<SettingValues>): Promise<void>;
}

export async function openSettings(services: CoreServices): Promise<Settings> {
  const { keyValues, newId } = services;
  // Settings that were cut off start afresh.
  const stored = schema.parse({ ...attempt<object>(JSON.parse, (await keyValues.getItem(KEY)) ?? '{}') });
  const { setState, ...values } = createStore<SettingValues>(() => stored);
  const enqueue = createQueue();
  const update: Settings['update'] = (patch) =>
    enqueue(async () => {
      await keyValues.setItem(KEY, JSON.stringify({ ...values.getState(), ...patch }));
      setState(patch);
    });

  // A phone that is set up from another's backup keeps its settings, but must not pass for that phone.
  const phoneId = (await services.phoneId?.()) ?? stored.phoneId;
  const isCopy = stored.phoneId !== null && stored.phoneId !== phoneId;
  if (!stored.deviceId || isCopy) await update({ deviceId: newId(), phoneId, waitingRecording: null });
  else if (phoneId !== stored.phoneId) await update({ phoneId });
  return { ...values, update };
}
