import { App } from '@/app/app';
import { launchOnPhone } from '@/device/launch';
import { portableServices } from '@/device/portable';

import { createLocalBilling } from '../local-billing';

launchOnPhone(App, createLocalBilling(portableServices.keyValues));
