import type { PrivacyFinding } from '../../types/privacy';
import { AppIcon } from '../common/AppIcon';
import { IconTile } from '../common/IconTile';
import { FINDING_ICONS, getFindingTone } from './privacyPresentation';

export function FindingIcon({ finding }: { finding: PrivacyFinding }) {
  if (finding.packageName !== null) return <AppIcon packageName={finding.packageName} />;
  return <IconTile icon={FINDING_ICONS[finding.kind]} tone={getFindingTone(finding)} />;
}
