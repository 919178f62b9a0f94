import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useSettings } from '../../hooks/useSettings';
import { unsupportedBrowserStore } from '../../stores/webShieldStores';
import { SPACING } from '../../theme/metrics';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';
import { PermissionRow } from '../permissions/PermissionRow';

export function WebShieldRow() {
  const { t } = useLocale();
  const { settings, updateSettings } = useSettings();
  const { isGranted, requestPermission } = usePermission('accessibility');
  const unsupportedBrowser = useAppStore(unsupportedBrowserStore).data;
  const isOn = settings.webShieldOn;
  const title = t('webShield.title');

  function handleChange(webShieldOn: boolean) {
    updateSettings({ webShieldOn });
    if (webShieldOn && !isGranted) requestPermission();
  }

  if (isOn && !isGranted) return <PermissionRow kind="accessibility" icon="public" title={title} />;
  return (
    <View>
      <SwitchRow
        icon="public"
        tone={isOn ? 'success' : 'neutral'}
        title={title}
        subtitle={t(isOn ? 'webShield.onHint' : 'webShield.offHint')}
        isOn={isOn}
        onChange={handleChange}
      />
      {isOn && unsupportedBrowser && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="warning-amber"
            message={t('webShield.unsupportedBrowser', {
              browser: unsupportedBrowser.label,
              alternative: unsupportedBrowser.alternativeLabel ?? t('webShield.suggestedBrowsers'),
            })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.base, paddingBottom: SPACING.md },
});
