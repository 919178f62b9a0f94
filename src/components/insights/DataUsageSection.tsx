import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { dataUsageStore } from '../../stores/insightsStores';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { StoreContent } from '../common/StoreContent';
import { DataSourceRow } from './DataSourceRow';
import { DataVolumeStrip } from './DataVolumeStrip';
import { usePulledState } from './usePulledState';

const MAX_ROW_COUNT = 3;

export function DataUsageSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dataUsage = usePulledState(useAppStore(dataUsageStore));

  return (
    <StoreContent state={dataUsage}>
      {({ total, sources }) => (
        <RowGroup label={t('insights.data.title')}>
          <DataVolumeStrip volume={total} isBare />
          {sources.slice(0, MAX_ROW_COUNT).map(source => (
            <DataSourceRow key={source.sourceId} source={source} largestSource={sources[0]} />
          ))}
          {sources.length > 0 && (
            <Row
              title={t('insights.data.seeAll')}
              onPress={() => navigation.navigate('DataUsage')}
            />
          )}
        </RowGroup>
      )}
    </StoreContent>
  );
}
