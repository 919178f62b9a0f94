import type { DiagnosticsRepository } from '../../db/diagnosticsRepository';
import type { ServiceContext } from '../serviceContext';

interface DiagnosticsServiceDependencies extends Pick<ServiceContext, 'clock' | 'settings'> {
  diagnosticsRepository: DiagnosticsRepository;
}

export type DiagnosticsService = ReturnType<typeof createDiagnosticsService>;

export function createDiagnosticsService({
  clock,
  settings,
  diagnosticsRepository,
}: DiagnosticsServiceDependencies) {
  function addEntry(event: string, detail: string) {
    if (!settings.getSettings().diagnosticsOptIn) return;
    const entry = { loggedAt: clock.getNow().toISOString(), event, detail };
    // There is nowhere to report a failure of the log itself.
    diagnosticsRepository.addEntry(entry).catch(() => undefined);
  }

  return {
    /** `event` is a fixed identifier. `measurements` has no strings, so it cannot hold user data. */
    recordEvent(event: string, measurements: Record<string, number | boolean> = {}) {
      const pairs = Object.entries(measurements).map(([name, value]) => `${name}=${value}`);
      addEntry(event, pairs.join(' '));
    },

    /** Logs the error's class only, because its message can contain a path or a URL. */
    recordError(event: string, error: unknown) {
      addEntry(event, error instanceof Error ? error.name : typeof error);
    },
  };
}
