import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { useSettings } from '../../hooks/useSettings';
import type { Tone } from '../../theme/colors';
import type { RealtimeStatus } from '../../types/realtime';
import { Divider } from '../common/Divider';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionRow } from '../permissions/PermissionRow';

const STATUS_TONES: Record<RealtimeStatus, Tone> = {
  off: 'neutral',
  running: 'success',
  stopped: 'warning',
};

export function RealtimeRow() {
  const { t } = useLocale();
  const { settings, updateSettings } = useSettings();
  const status = useServiceState(useServices().realtime.getStatus);
  const hasStorageAccess = usePermission('storage').isGranted;
  const isAppsOnly = status === 'running' && !hasStorageAccess;

  return (
    <>
      <SwitchRow
        icon="shield"
        tone={STATUS_TONES[status]}
        title={t('realtime.title')}
        subtitle={t(`realtime.statuses.${isAppsOnly ? 'appsOnly' : status}`)}
        subtitleTone={status === 'stopped' ? 'warning' : undefined}
        isOn={settings.realtimeOn}
        onChange={realtimeOn => updateSettings({ realtimeOn })}
      />
      {isAppsOnly && (
        <>
          <Divider />
          <PermissionRow kind="storage" icon="download" title={t('realtime.downloads')} />
        </>
      )}
    </>
  );
}
