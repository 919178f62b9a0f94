import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useScanLauncher } from '../../hooks/useScanLauncher';
import { useServices } from '../../hooks/useServices';
import type { Threat } from '../../types/threats';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { describeLocation } from './threatPresentation';
import type { RemovalStep, ThreatActions } from './useThreatActions';

interface RemovalStepSheetProps {
  step: RemovalStep;
  threat: Threat;
  actions: ThreatActions;
}

export function RemovalStepSheet({ step, threat, actions }: RemovalStepSheetProps) {
  const { t } = useLocale();
  const { systemSettings, threats } = useServices();
  const { runAction } = useAction();
  const { startScan } = useScanLauncher();
  const storage = usePermission('storage');

  const removeThreat = () => actions.removeThreat(threat);
  const confirmHandlers: Record<RemovalStep, () => void> = {
    confirmDelete: removeThreat,
    confirmDeleteArchive: removeThreat,
    confirmStalkerware: removeThreat,
    notDeleted: removeThreat,
    stillInstalled: removeThreat,
    needsPermission: storage.requestPermission,
    contentChanged: () => startScan('full'),
    deviceAdmin: () => runAction(() => systemSettings.openScreen({ name: 'deviceAdmin' })),
    systemApp: () =>
      runAction(() =>
        systemSettings.openScreen({ name: 'appDetails', packageName: threat.target }),
      ),
    foreignDocument: () => runAction(() => threats.confirmDocumentDeleted(threat.id)),
  };
  const values = { name: threat.label, location: describeLocation(threat, t) };

  return (
    <ConfirmSheet
      title={t(`threats.steps.${step}.title`, values)}
      message={t(`threats.steps.${step}.message`, values)}
      confirmLabel={t(`threats.steps.${step}.confirm`)}
      isDestructive={confirmHandlers[step] === removeThreat}
      onConfirm={confirmHandlers[step]}
      onClose={actions.closeSheet}
    />
  );
}
