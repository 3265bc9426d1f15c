import { launchOnPhone } from '@/device/launch';
import { portableServices } from '@/device/portable';

import { createLocalBilling } from '../local-billing';
import { Root } from './root';

launchOnPhone(Root, createLocalBilling(portableServices.keyValues));
