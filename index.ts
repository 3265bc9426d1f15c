import { App } from '@/app/app';
import { launchOnPhone } from '@/device/launch';

// To sell Pro, pass the store's `Billing` as the second argument. See docs/pro.md.
launchOnPhone(App);
