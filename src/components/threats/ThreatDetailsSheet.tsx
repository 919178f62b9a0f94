import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { getAppOrigin } from '../../services/apps/getAppOrigin';
import { installedAppsStore } from '../../stores/appStores';
import type { Threat } from '../../types/threats';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonStack } from '../common/ButtonStack';
import { DetailList } from '../common/DetailList';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { ThreatHeading } from './ThreatHeading';
import { describeLocation, getRemovalLabel, isInstalledStalkerware } from './threatPresentation';
import type { ThreatActions } from './useThreatActions';

export function ThreatDetailsSheet({
  threat,
  actions,
}: {
  threat: Threat;
  actions: ThreatActions;
}) {
  const { t, formatDate, formatDateTime } = useLocale();
  const navigation = useNavigation();
  const app = useAppStore(installedAppsStore).data?.find(
    ({ packageName }) => packageName === threat.target,
  );

  return (
    <Sheet title={threat.label} isTitleHidden onClose={actions.closeSheet}>
      <ThreatHeading threat={threat} titleVariant="title" />
      <AppText>{t(`threats.categories.${threat.category}.summary`)}</AppText>
      {isInstalledStalkerware(threat) && (
        <Notice tone="warning" icon="health-and-safety" message={t('threats.safetyWarning')} />
      )}
      <DetailList
        details={[
          { label: t('threats.details.reason'), value: t(`threats.reasons.${threat.matchedBy}`) },
          {
            label: t('threats.details.installed'),
            value:
              app &&
              t(`threats.origins.${getAppOrigin(app)}`, { date: formatDate(app.installedAtMs) }),
          },
          {
            label: t(
              threat.targetKind === 'app' ? 'threats.details.package' : 'threats.details.location',
            ),
            value: describeLocation(threat, t),
          },
          { label: t('threats.details.archiveEntry'), value: threat.archiveEntry },
          { label: t('threats.details.found'), value: formatDateTime(threat.detectedAt) },
          { label: 'SHA-256', value: threat.sha256 },
        ]}
      />
      <ButtonStack>
        <Button
          label={getRemovalLabel(threat, t)}
          variant="destructive"
          onPress={() => actions.beginRemoval(threat)}
        />
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' }}>
          <Button
            label={t('threats.ignore')}
            variant="text"
            isCompact
            onPress={() => actions.ignoreThreat(threat)}
          />
          <Button
            label={t('threats.learnMore')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('ThreatGuide', { category: threat.category })}
          />
        </View>
      </ButtonStack>
    </Sheet>
  );
}
