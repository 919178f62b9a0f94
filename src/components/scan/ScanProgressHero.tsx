import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import type { ScanProgress } from '../../types/scan';
import { getDisplayPath } from '../../utils/paths';
import { AppText } from '../common/AppText';
import { ScanProgressRing } from './ScanProgressRing';

export function ScanProgressHero({ progress }: { progress: ScanProgress }) {
  const { t } = useLocale();
  const { stages, currentItem, pendingLookupCount } = progress;

  function describeStep() {
    const activeStage = stages.find(stage => stage.state !== 'done');
    if (activeStage) {
      const isChecking = activeStage.state === 'checking' && currentItem !== null;
      return {
        title: t(`scan.progress.checking.${activeStage.name}`),
        detail: isChecking ? getDisplayPath(currentItem) : t('scan.progress.listing'),
      };
    }
    if (stages.length === 0) return { title: t('scan.progress.starting'), detail: ' ' };
    if (pendingLookupCount === 0) return { title: t('scan.progress.finishing'), detail: ' ' };
    return {
      title: t('scan.progress.lookingUp'),
      detail: t('scan.progress.lookupsLeft', { count: pendingLookupCount }),
    };
  }

  const { title, detail } = describeStep();
  return (
    <>
      <ScanProgressRing progress={progress} size={212} />
      <View style={{ alignSelf: 'stretch' }}>
        <AppText aria-live="polite" variant="title" color="onHero" isCentered>
          {title}
        </AppText>
        <AppText color="onHeroMuted" isCentered numberOfLines={1} ellipsizeMode="middle">
          {detail}
        </AppText>
      </View>
    </>
  );
}
