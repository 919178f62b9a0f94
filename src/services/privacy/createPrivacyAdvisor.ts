import type { PrivacyFindingRepository } from '../../db/privacyFindingRepository';
import {
  FINDING_KINDS,
  type DetectedFinding,
  type FindingKind,
  type PrivacyFinding,
  type UncheckedRule,
} from '../../types/privacy';
import { createMutex } from '../../utils/concurrency';
import { DAY_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { getSettingsScreen, PRIVACY_RULES } from './privacyRules';
import type { Cause, RuleContext } from './ruleContext';

const RESOLVED_RETENTION_MS = 90 * DAY_MS;

interface PrivacyAdvisorDependencies
  extends RuleContext, Pick<ServiceContext, 'apps' | 'diagnostics' | 'systemSettings'> {
  findingRepository: PrivacyFindingRepository;
}

export interface PrivacyReport {
  /** Of every status, the most urgent first. */
  findings: PrivacyFinding[];
  /** The findings of these rules are as the last successful check left them. */
  uncheckedRules: UncheckedRule[];
}

interface RuleResults {
  detectedFindings: DetectedFinding[];
  uncheckedRules: UncheckedRule[];
}

function createFinding(kind: FindingKind, { key, app, message }: Cause): DetectedFinding {
  return {
    id: `${kind}:${key}`,
    kind,
    packageName: app?.packageName ?? null,
    appLabel: app?.label ?? null,
    message,
  };
}

function isUpToDate(stored: PrivacyFinding | undefined, detected: DetectedFinding): boolean {
  return (
    stored?.resolvedAt === null &&
    stored.message === detected.message &&
    stored.appLabel === detected.appLabel
  );
}

export function createPrivacyAdvisor(dependencies: PrivacyAdvisorDependencies) {
  const { apps, clock, diagnostics, findingRepository, systemSettings } = dependencies;
  const runExclusive = createMutex();

  async function runRule(kind: FindingKind) {
    try {
      return { kind, outcome: await PRIVACY_RULES[kind].findCauses(dependencies) };
    } catch (error) {
      diagnostics.recordError(`privacy.${kind}`, error);
      return { kind, outcome: 'failed' as const };
    }
  }

  async function runRules(): Promise<RuleResults> {
    const results: RuleResults = { detectedFindings: [], uncheckedRules: [] };
    for (const { kind, outcome } of await Promise.all(FINDING_KINDS.map(runRule))) {
      if (typeof outcome === 'string') results.uncheckedRules.push({ kind, reason: outcome });
      else results.detectedFindings.push(...outcome.map(cause => createFinding(kind, cause)));
    }
    return results;
  }

  async function saveResults({ detectedFindings, uncheckedRules }: RuleResults) {
    const now = clock.getNow();
    const storedFindings = await findingRepository.listFindings();
    const storedById = new Map(storedFindings.map(finding => [finding.id, finding]));
    const detectedIds = new Set(detectedFindings.map(finding => finding.id));
    const isCauseGone = ({ id, kind, status }: PrivacyFinding) =>
      status !== 'resolved' &&
      !detectedIds.has(id) &&
      !uncheckedRules.some(rule => rule.kind === kind);
    const isExpired = ({ resolvedAt }: PrivacyFinding) =>
      resolvedAt !== null && now.getTime() - Date.parse(resolvedAt) > RESOLVED_RETENTION_MS;

    await findingRepository.applyChanges(
      {
        detectedFindings: detectedFindings.filter(
          finding => !isUpToDate(storedById.get(finding.id), finding),
        ),
        resolvedIds: storedFindings.filter(isCauseGone).map(finding => finding.id),
        expiredIds: storedFindings.filter(isExpired).map(finding => finding.id),
      },
      now.toISOString(),
    );
  }

  return {
    /** Runs every rule, and brings the stored findings up to date. */
    checkPrivacy: () =>
      runExclusive(async (): Promise<PrivacyReport> => {
        const results = await runRules();
        await saveResults(results);
        const getRank = (finding: PrivacyFinding) => FINDING_KINDS.indexOf(finding.kind);
        const findings = await findingRepository.listFindings();
        return {
          findings: findings.sort((first, second) => getRank(first) - getRank(second)),
          uncheckedRules: results.uncheckedRules,
        };
      }),

    dismissFinding: (findingId: string) => findingRepository.setDismissed(findingId, true),
    restoreFinding: (findingId: string) => findingRepository.setDismissed(findingId, false),

    async openSettings({ kind, packageName }: Pick<PrivacyFinding, 'kind' | 'packageName'>) {
      await systemSettings.openScreen(getSettingsScreen(kind, packageName));
      apps.invalidateApps();
    },
  };
}
