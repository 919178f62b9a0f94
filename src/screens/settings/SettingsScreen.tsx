import { useNavigation } from '@react-navigation/native';
import { ResetSecretRow } from '../../components/appLock/ResetSecretRow';
import { Columns } from '../../components/common/Columns';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { AppearanceGroup } from '../../components/settings/AppearanceGroup';
import { DiagnosticsGroup } from '../../components/settings/DiagnosticsGroup';
import { NotificationGroup } from '../../components/settings/NotificationGroup';
import { useLocale } from '../../hooks/useLocale';

export function SettingsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.title')} hasColumns>
      <Columns
        first={
          <>
            <AppearanceGroup />
            <NotificationGroup />
          </>
        }
        second={
          <>
            <RowGroup label={t('settings.security')}>
              <ResetSecretRow />
              <Row
                icon="fact-check"
                title={t('permissions.title')}
                subtitle={t('permissions.hint')}
                onPress={() => navigation.navigate('OwnPermissions')}
              />
            </RowGroup>
            <DiagnosticsGroup />
            <RowGroup label={t('settings.information')}>
              <Row
                icon="info-outline"
                title={t('settings.about.title')}
                subtitle={t('settings.about.hint')}
                onPress={() => navigation.navigate('About')}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
