import { BackupScreen } from './backup-screen';

export const keepingRoutes = { Backup: BackupScreen };
