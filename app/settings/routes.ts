import { UpgradeScreen } from '../upgrade/upgrade-screen';

export const settingsRoutes = { Upgrade: UpgradeScreen };
