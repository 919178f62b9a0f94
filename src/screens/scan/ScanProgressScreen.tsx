import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../components/common/Button';
import { FigureStrip } from '../../components/common/FigureStrip';
import { HeroScreen } from '../../components/common/HeroScreen';
import { ScanProgressHero } from '../../components/scan/ScanProgressHero';
import { ScanStageList } from '../../components/scan/ScanStageList';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';

export function ScanProgressScreen() {
  const { t } = useLocale();
  const { scan } = useServices();
  const navigation = useNavigation();
  const activity = useServiceState(scan.getActivity);

  useEffect(() => {
    if (activity.state === 'idle') navigation.goBack();
    if (activity.state === 'finished') {
      navigation.dispatch(StackActions.replace('ScanResults', { scanRunId: activity.scanRunId }));
    }
  }, [activity, navigation]);

  if (activity.state !== 'running') return null;
  const { progress } = activity;

  return (
    <HeroScreen
      title={t(`scan.types.${progress.type}`)}
      hero={<ScanProgressHero progress={progress} />}
      footer={<Button label={t('common.cancel')} variant="tonal" onPress={scan.cancelScan} />}
    >
      <FigureStrip
        figures={[
          { label: t('scan.progress.itemsChecked'), value: progress.itemsChecked },
          {
            label: t('scan.progress.threatsFound'),
            value: progress.threatsFound,
            tone: progress.threatsFound > 0 ? 'danger' : undefined,
          },
        ]}
      />
      <ScanStageList stages={progress.stages} />
    </HeroScreen>
  );
}
