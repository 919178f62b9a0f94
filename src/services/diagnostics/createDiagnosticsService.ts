import type { DiagnosticsRepository } from '../../db/diagnosticsRepository';
import type { ServiceContext } from '../serviceContext';

interface DiagnosticsServiceDependencies extends Pick<ServiceContext, 'clock' | 'settings'> {
  diagnosticsRepository: DiagnosticsRepository;
}

// A class name or an error code. It cannot be a path, a URL or a sentence.
const IDENTIFIER = /^[A-Z][A-Za-z_]{0,59}$/;

/** Leaves out the message, which can contain a path or a URL. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const code = 'code' in error ? String(error.code) : '';
  return [error.name, code].filter(part => IDENTIFIER.test(part)).join(' ');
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

    recordError(event: string, error: unknown) {
      addEntry(event, describeError(error));
    },
  };
}
