import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { Row } from '../common/Row';

export function LinkCheckRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Row
      icon="link"
      title={t('webShield.linkCheck.title')}
      subtitle={t('webShield.linkCheck.rowHint')}
      onPress={() => navigation.navigate('LinkCheck')}
    />
  );
}
