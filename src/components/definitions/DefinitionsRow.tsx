import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { definitionsStatusStore } from '../../stores/definitionsStores';
import { AppText } from '../common/AppText';
import { Row, type RowProps } from '../common/Row';
import { getHeadline, getListedCounts, type Headline } from './definitionsPresentation';

const WARNING_HEADLINES: Headline[] = ['failed', 'deferred', 'outdated'];

export function DefinitionsRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const state = useAppStore(definitionsStatusStore);
  const rowProps: RowProps = {
    icon: 'system-security-update',
    title: t('definitions.title'),
    onPress: () => navigation.navigate('Definitions'),
  };

  if (state.status === 'loading') return <Row {...rowProps} subtitle={t('common.loading')} />;
  if (state.status === 'error') {
    return <Row {...rowProps} subtitle={t('definitions.unreadable.title')} subtitleTone="danger" />;
  }

  const { summary, ageDays } = state.data;
  const { apps, files, sites } = getListedCounts(summary);
  const headline = getHeadline(state.data);
  const age = ageDays > 0 ? t('definitions.age', { count: ageDays }) : t('definitions.fromToday');
  const counts = [
    t('definitions.appCount', { count: apps }),
    t('definitions.fileCount', { count: files }),
    t('definitions.siteCount', { count: sites }),
  ];
  const hasWarning = WARNING_HEADLINES.includes(headline);
  return (
    <Row
      {...rowProps}
      subtitle={hasWarning ? t(`definitions.headlines.${headline}`) : undefined}
      subtitleTone="warning"
    >
      <AppText variant="caption" color="textMuted">
        {`${age} · ${summary.version}`}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {counts.join(' · ')}
      </AppText>
    </Row>
  );
}
