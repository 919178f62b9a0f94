import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { OptionRow } from '../common/OptionRow';
import { Row } from '../common/Row';
import { TimeSheet } from './TimeSheet';
import { useScheduleFormatters } from './useScheduleFormatters';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function ScanWeekdayRow() {
  const { t } = useLocale();
  const { formatWeekday } = useScheduleFormatters();
  const { settings, updateSettings } = useSettings();
  return (
    <OptionRow
      icon="today"
      title={t('schedule.day')}
      options={WEEKDAYS_FROM_MONDAY.map(value => ({ value, label: formatWeekday(value) }))}
      selectedValue={settings.scanWeekday}
      onSelect={scanWeekday => updateSettings({ scanWeekday })}
    />
  );
}

export function ScanTimeRow() {
  const { t } = useLocale();
  const { formatTimeOfDay } = useScheduleFormatters();
  const { settings, updateSettings } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        icon="schedule"
        title={t('schedule.time')}
        subtitle={formatTimeOfDay(settings.scanTime)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeSheet
          initialTime={settings.scanTime}
          onSave={scanTime => updateSettings({ scanTime })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
