import { createDiagnosticsRepository } from '../../db/diagnosticsRepository';
import type { BackgroundWorker } from '../../types/background';
import { createDiagnosticLog } from '../diagnostics/createDiagnosticLog';
import { createChannelService } from '../notifications/createChannelService';
import type { ServiceContext } from '../serviceContext';

export function createSettingsFeature(context: ServiceContext) {
  const { buildInfoProvider, changes, database } = context;
  const diagnosticsRepository = createDiagnosticsRepository(database, changes);
  const diagnosticLog = createDiagnosticLog({ ...context, diagnosticsRepository });
  const notificationChannels = createChannelService(context);

  const worker: BackgroundWorker = {
    async applyConfiguration() {
      await Promise.all([
        diagnosticLog.eraseIfOptedOut(),
        notificationChannels.synchronizeChannels(),
      ]);
    },
  };

  return { services: { buildInfoProvider, diagnosticLog, notificationChannels }, worker };
}
