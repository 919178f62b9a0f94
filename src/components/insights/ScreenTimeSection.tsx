import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { ScreenTimeReport } from '../../services/insights/createUsageReportService';
import { CURRENT_WEEK, TODAY } from '../../services/insights/usageDates';
import { ChipGroup } from '../common/ChipGroup';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { ScreenTimeCard } from './ScreenTimeCard';
import { ScreenTimeRow } from './ScreenTimeRow';

function getSelectedChip({ selectedDay, today }: ScreenTimeReport) {
  if (!selectedDay) return 'week';
  return selectedDay.date === today ? 'today' : 'otherDay';
}

export function ScreenTimeSection({ report }: { report: ScreenTimeReport }) {
  const { t } = useLocale();
  const { usageReports } = useServices();
  const navigation = useNavigation();
  const maxRowCount = useLayout().isWide ? 8 : 4;
  const { apps } = report;

  return (
    <>
      <ChipGroup
        label={t('insights.screenTime.period')}
        options={[
          { value: 'week', label: t('insights.screenTime.week') },
          { value: 'today', label: t('insights.today') },
        ]}
        selectedValue={getSelectedChip(report)}
        onSelect={chip => usageReports.selectPeriod(chip === 'today' ? TODAY : CURRENT_WEEK)}
      />
      <ScreenTimeCard report={report} />
      <RowGroup>
        {apps.length === 0 && (
          <Row
            icon="hourglass-empty"
            tone="neutral"
            title={t('insights.screenTime.empty.title')}
            subtitle={t('insights.screenTime.empty.message')}
          />
        )}
        {apps.slice(0, maxRowCount).map(app => (
          <ScreenTimeRow key={app.packageName} app={app} report={report} />
        ))}
        {apps.length > maxRowCount && (
          <Row
            title={t('insights.screenTime.seeAll', { appCount: apps.length })}
            onPress={() => navigation.navigate('ScreenTime')}
          />
        )}
      </RowGroup>
    </>
  );
}
