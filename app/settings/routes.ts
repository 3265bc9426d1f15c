import { keepingRoutes } from '../backup/routes';
import { exhibitionRoutes } from '../exhibitions/routes';
import { UpgradeScreen } from '../upgrade/upgrade-screen';

export const settingsRoutes = { Upgrade: UpgradeScreen, ...exhibitionRoutes, ...keepingRoutes };
