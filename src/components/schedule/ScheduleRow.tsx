import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { Row } from '../common/Row';
import { useScheduleFormatters } from './useScheduleFormatters';

export function ScheduleRow() {
  const { t } = useLocale();
  const { formatTimeOfDay, formatWeekday } = useScheduleFormatters();
  const { scheduledScan, scanTime, scanWeekday } = useSettings().settings;
  const navigation = useNavigation();
  return (
    <Row
      icon="schedule"
      title={t('schedule.title')}
      subtitle={t(`schedule.summaries.${scheduledScan}`, {
        time: formatTimeOfDay(scanTime),
        weekday: formatWeekday(scanWeekday),
      })}
      onPress={() => navigation.navigate('ScanSchedule')}
    />
  );
}
