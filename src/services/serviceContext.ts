import type { i18n as I18n } from 'i18next';
import type { SettingsRepository } from '../db/settingsRepository';
import type { Formatters } from '../i18n/createFormatters';
import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { Dependencies } from '../types/dependencies';
import type { AppService } from './apps/createAppService';
import type { RunBackgroundTask } from './background/createBackgroundTaskRunner';
import type { DefinitionsService } from './definitions/createDefinitionsService';
import type { DiagnosticsService } from './diagnostics/createDiagnosticsService';
import type { NotificationService } from './notifications/createNotificationService';
import type { ThreatNotifier } from './notifications/createThreatNotifier';
import type { OverlayService } from './overlay/createOverlayService';
import type { PermissionService } from './permissions/createPermissionService';
import type { ScanService } from './scan/createScanService';
import type { ThreatService } from './threats/createThreatService';

/** The dependencies and the services that features share. Each service picks the members it uses. */
export interface ServiceContext extends Dependencies {
  database: Database;
  cacheDatabase: Database;
  changes: Changes;
  settings: SettingsRepository;
  i18n: I18n;
  formatters: Formatters;
  diagnostics: DiagnosticsService;
  permissions: PermissionService;
  notifications: NotificationService;
  runBackgroundTask: RunBackgroundTask;
  overlay: OverlayService;
  apps: AppService;
  definitions: DefinitionsService;
  scan: ScanService;
  threats: ThreatService;
  threatNotifier: ThreatNotifier;
}
