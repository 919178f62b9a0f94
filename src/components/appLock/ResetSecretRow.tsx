import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { Row } from '../common/Row';

export function ResetSecretRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isSetUp = useServiceState(useServices().lockSecret.getState).state !== 'unset';
  return (
    <Row
      icon="lock-reset"
      tone="privacy"
      title={t(isSetUp ? 'appLock.change.row' : 'appLock.change.unsetRow')}
      subtitle={t(isSetUp ? 'appLock.change.hint' : 'appLock.notSetUp')}
      onPress={() => navigation.navigate(isSetUp ? 'ChangeSecret' : 'AppLock')}
    />
  );
}
