import type { TFunction } from 'i18next';
import { isForeignDocument } from '../../services/threats/createThreatService';
import type { Tone } from '../../theme/colors';
import type { Severity } from '../../types/common';
import type { Threat } from '../../types/threats';
import { getDisplayPath } from '../../utils/paths';

const SEVERITY_TONES: Record<Severity, Tone> = {
  high: 'danger',
  medium: 'warning',
  low: 'neutral',
};

export function getThreatTone({ status, severity }: Threat): Tone {
  if (status === 'open') return SEVERITY_TONES[severity];
  return status === 'removed' ? 'success' : 'neutral';
}

/** Returns the package name or the path. */
export function describeLocation(item: Pick<Threat, 'target'>, t: TFunction): string {
  return isForeignDocument(item) ? t('threats.inAnotherApp') : getDisplayPath(item.target);
}

export function getRemovalLabel(threat: Threat, t: TFunction): string {
  return t(threat.targetKind === 'app' ? 'threats.uninstall' : 'threats.deleteFile');
}

/** Whoever installed such an app can notice its removal. */
export function isInstalledStalkerware(threat: Threat): boolean {
  return threat.category === 'stalkerware' && threat.targetKind === 'app';
}
