import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { Row } from '../common/Row';
import { useBlockedSiteCount } from './useBlockedSiteCount';

export function BlockedSitesRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const siteCount = useBlockedSiteCount();
  const subtitle = siteCount
    ? t('webShield.blockedSites.count', { count: siteCount })
    : t('webShield.blockedSites.rowHint');
  return (
    <Row
      icon="block"
      title={t('webShield.blockedSites.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('BlockedSites')}
    />
  );
}
