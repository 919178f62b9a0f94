import { Card } from '../../components/common/Card';
import { ChoiceRow } from '../../components/common/ChoiceRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { PermissionRow } from '../../components/permissions/PermissionRow';
import { NextScanCard } from '../../components/schedule/NextScanCard';
import { ScanTimeRow, ScanWeekdayRow } from '../../components/schedule/ScanTimeRows';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useSettings } from '../../hooks/useSettings';

const FREQUENCIES = ['off', 'daily', 'weekly'] as const;

export function ScanScheduleScreen() {
  const { t } = useLocale();
  const { settings, updateSettings } = useSettings();
  const isBatteryExempt = usePermission('batteryExemption').isGranted;

  return (
    <Screen title={t('schedule.title')}>
      <NextScanCard />
      <RowGroup label={t('schedule.frequency')}>
        {FREQUENCIES.map(frequency => (
          <ChoiceRow
            key={frequency}
            role="radio"
            title={t(`schedule.frequencies.${frequency}`)}
            isChecked={frequency === settings.scheduledScan}
            onPress={() => updateSettings({ scheduledScan: frequency })}
          />
        ))}
      </RowGroup>
      {settings.scheduledScan !== 'off' && (
        <>
          <RowGroup label={t('schedule.when')}>
            {settings.scheduledScan === 'weekly' && <ScanWeekdayRow />}
            <ScanTimeRow />
          </RowGroup>
          {!isBatteryExempt && (
            <Card>
              <PermissionRow
                kind="batteryExemption"
                icon="battery-alert"
                title={t('schedule.battery.title')}
                subtitle={t('schedule.battery.message')}
              />
            </Card>
          )}
          <Notice message={t('schedule.delayHint')} />
        </>
      )}
    </Screen>
  );
}
