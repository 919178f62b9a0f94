import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { Capability, PermissionGroupName } from '../../services/privacy/permissionGroups';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { GROUP_ICONS } from './privacyPresentation';

interface CapabilityGroupProps {
  groupName: PermissionGroupName;
  capabilities: Capability[];
}

export function CapabilityGroup({ groupName, capabilities }: CapabilityGroupProps) {
  const { t } = useLocale();
  const { isNarrow } = useLayout();
  const hasGrant = capabilities.some(({ grant }) => grant === 'granted');

  return (
    <Row
      icon={GROUP_ICONS[groupName]}
      tone={hasGrant ? 'privacy' : 'neutral'}
      title={t(`privacy.groups.${groupName}`)}
    >
      {capabilities.map(({ name, grant }) => (
        <View key={name} style={!isNarrow && styles.line}>
          <AppText variant="caption" color="textMuted" style={!isNarrow && styles.description}>
            {t(`privacy.capabilities.${name}`)}
          </AppText>
          <AppText variant="label" color={grant === 'granted' ? 'privacy' : 'textMuted'}>
            {t(`privacy.grants.${grant}`)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  description: { flex: 1 },
});
