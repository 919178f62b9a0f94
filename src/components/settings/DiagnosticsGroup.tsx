import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';

export function DiagnosticsGroup() {
  const { t } = useLocale();
  const { settings, updateSettings } = useSettings();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleChange(isOn: boolean) {
    if (isOn) updateSettings({ diagnosticsOptIn: true });
    else setIsConfirming(true);
  }

  return (
    <>
      <RowGroup label={t('settings.diagnostics.title')}>
        <SwitchRow
          icon="troubleshoot"
          title={t('settings.diagnostics.optIn')}
          subtitle={t('settings.diagnostics.optInHint')}
          isOn={settings.diagnosticsOptIn}
          onChange={handleChange}
        />
        {settings.diagnosticsOptIn && (
          <Row
            icon="article"
            title={t('settings.diagnostics.viewLog')}
            onPress={() => navigation.navigate('DiagnosticLog')}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.diagnostics.optOutTitle')}
          message={t('settings.diagnostics.optOutMessage')}
          confirmLabel={t('settings.diagnostics.optOut')}
          isDestructive
          onConfirm={() => updateSettings({ diagnosticsOptIn: false })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
