import { AppText } from '../../components/common/AppText';
import { AppSearchScreen } from '../../components/insights/AppSearchScreen';
import { DataSourceRow, getSourceLabel } from '../../components/insights/DataSourceRow';
import { DataVolumeStrip } from '../../components/insights/DataVolumeStrip';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { dataUsageStore } from '../../stores/insightsStores';

export function DataUsageScreen() {
  const { t } = useLocale();
  const dataUsage = useAppStore(dataUsageStore);
  const { total, sources } = dataUsage.data ?? {};

  return (
    <AppSearchScreen
      title={t('insights.data.title')}
      state={dataUsage}
      items={sources}
      getKey={source => source.sourceId}
      getLabel={source => getSourceLabel(source, t)}
      renderItem={source => <DataSourceRow source={source} largestSource={sources?.[0]} />}
      listFooter={
        <AppText variant="caption" color="textMuted" isCentered>
          {t('insights.data.accuracy')}
        </AppText>
      }
    >
      {total && <DataVolumeStrip volume={total} />}
    </AppSearchScreen>
  );
}
