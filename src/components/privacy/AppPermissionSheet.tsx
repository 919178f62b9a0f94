import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { RatedApp } from '../../services/privacy/createAppRiskService';
import { listGroupNames } from '../../services/privacy/permissionGroups';
import { AppIcon } from '../common/AppIcon';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Sheet, SheetRows } from '../common/Sheet';
import { CapabilityGroup } from './CapabilityGroup';
import { RISK_TONES } from './privacyPresentation';
import { ScoreBreakdown } from './ScoreBreakdown';
import { SheetHeading } from './SheetHeading';

export function AppPermissionSheet({ app, onClose }: { app: RatedApp; onClose(): void }) {
  const { t, formatDate } = useLocale();
  const { appRisks } = useServices();
  const { runAction } = useAction();
  const facts = [
    t(`privacy.permissions.origins.${app.origin}`),
    app.lastUsedAt && t('privacy.permissions.lastUsed', { date: formatDate(app.lastUsedAt) }),
  ];

  return (
    <Sheet title={app.label} isTitleHidden onClose={onClose}>
      <SheetHeading
        icon={<AppIcon packageName={app.packageName} />}
        title={app.label}
        caption={facts.filter(Boolean).join(' · ')}
        badge={<Badge label={t(`common.levels.${app.risk}`)} tone={RISK_TONES[app.risk]} />}
      />
      <ScoreBreakdown app={app} />
      <Button
        label={t('privacy.permissions.openAppSettings')}
        icon="open-in-new"
        onPress={() => runAction(() => appRisks.openAppSettings(app.packageName))}
      />
      <SheetRows>
        {listGroupNames(app.capabilities).map(groupName => (
          <CapabilityGroup
            key={groupName}
            groupName={groupName}
            capabilities={app.capabilities.filter(capability => capability.groupName === groupName)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
