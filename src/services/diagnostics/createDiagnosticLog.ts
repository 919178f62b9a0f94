import type { DiagnosticsRepository } from '../../db/diagnosticsRepository';
import type { ServiceContext } from '../serviceContext';

interface DiagnosticLogDependencies extends Pick<
  ServiceContext,
  'buildInfoProvider' | 'settings' | 'shareSheet'
> {
  diagnosticsRepository: DiagnosticsRepository;
}

/** The user's side of the log that the diagnostics service writes. */
export function createDiagnosticLog(dependencies: DiagnosticLogDependencies) {
  const { buildInfoProvider, settings, shareSheet, diagnosticsRepository } = dependencies;
  const { listEntries, deleteEntries } = diagnosticsRepository;

  return {
    listEntries,

    /** The only way in which the log leaves the device. */
    async shareLog() {
      const { version, buildNumber, deviceModel, androidVersion } =
        buildInfoProvider.getBuildInfo();
      const header = `Quillon ${version} (${buildNumber}), ${deviceModel}, Android ${androidVersion}`;
      const lines = (await listEntries()).map(({ loggedAt, event, detail }) =>
        `${loggedAt} ${event} ${detail}`.trimEnd(),
      );
      await shareSheet.shareText([header, ...lines].join('\n'));
    },

    async eraseIfOptedOut() {
      if (settings.getSettings().diagnosticsOptIn) return;
      if ((await listEntries()).length > 0) await deleteEntries();
    },
  };
}
