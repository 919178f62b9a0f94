import { createDiagnosticsRepository } from '../db/diagnosticsRepository';
import { openDatabases } from '../db/openDatabases';
import { loadSettingsRepository } from '../db/settingsRepository';
import { createFormatters } from '../i18n/createFormatters';
import { createI18n, resolveLanguageTag } from '../i18n/createI18n';
import type { BackgroundWorker } from '../types/background';
import type { ChangeTopic } from '../types/changes';
import type { Dependencies } from '../types/dependencies';
import { createEmitter } from '../utils/createEmitter';
import { createAppService } from './apps/createAppService';
import { createBackgroundTaskRunner } from './background/createBackgroundTaskRunner';
import { createDefinitionsService } from './definitions/createDefinitionsService';
import { createDiagnosticsService } from './diagnostics/createDiagnosticsService';
import { createNotificationService } from './notifications/createNotificationService';
import { createOverlayService } from './overlay/createOverlayService';
import { createPermissionService } from './permissions/createPermissionService';

/** Opens storage and creates the services that every feature builds on. */
export async function createCoreContext(dependencies: Dependencies) {
  const { databaseDriver, backgroundGateway, permissionGateway, systemSettings } = dependencies;
  const changes = createEmitter<ChangeTopic>();
  const [databases, permissions] = await Promise.all([
    openDatabases(databaseDriver),
    createPermissionService({ permissionGateway, changes }),
  ]);
  const settings = await loadSettingsRepository(databases.database, changes);
  const getLanguageTag = () =>
    resolveLanguageTag(settings.getSettings().locale, systemSettings.getLanguageTags());
  const i18n = createI18n(getLanguageTag());
  const diagnosticsRepository = createDiagnosticsRepository(databases.database, changes);

  const base = {
    ...dependencies,
    ...databases,
    changes,
    permissions,
    settings,
    i18n,
    diagnostics: createDiagnosticsService({ ...dependencies, settings, diagnosticsRepository }),
    runBackgroundTask: createBackgroundTaskRunner(backgroundGateway),
  };
  const context = {
    ...base,
    formatters: createFormatters(base),
    notifications: createNotificationService(base),
    overlay: createOverlayService(base),
    apps: createAppService(base),
    definitions: createDefinitionsService(base),
  };
  const worker: BackgroundWorker = {
    async applyConfiguration() {
      if (i18n.language !== getLanguageTag()) await i18n.changeLanguage(getLanguageTag());
    },
  };
  return { context, worker };
}
