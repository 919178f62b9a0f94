import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { rateSpeed } from '../../services/speedTest/rateSpeed';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { SpeedTest, SpeedTestActivity, SpeedTestProgress } from '../../types/speedTest';
import { Button } from '../common/Button';
import { HeroStatus } from '../common/HeroStatus';
import { ProgressBar } from '../common/ProgressBar';
import { useMbpsFormat } from './useMbpsFormat';

function getTestFraction(progress: SpeedTestProgress): number {
  if (progress.phase === 'ping') return 0;
  return (progress.phase === 'download' ? progress.fraction : 1 + progress.fraction) / 2;
}

function RunningStatus({ progress }: { progress: SpeedTestProgress }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { speedTest } = useServices();
  return (
    <View style={styles.running}>
      <HeroStatus title={t(`speedTest.phases.${progress.phase}`)} />
      <ProgressBar
        segments={[{ fraction: getTestFraction(progress), color: colors.onHero }]}
        isOnHero
      />
      <Button
        label={t('common.cancel')}
        variant="hero"
        onPress={speedTest.cancelSpeedTest}
        style={styles.cancelButton}
      />
    </View>
  );
}

function ResultStatus({ speedTest, onStart }: { speedTest: SpeedTest; onStart(): void }) {
  const { t } = useLocale();
  const formatMbps = useMbpsFormat();
  const rating = rateSpeed(speedTest);
  useAnnouncement(
    t('speedTest.announcement', {
      down: formatMbps(speedTest.downMbps),
      up: formatMbps(speedTest.upMbps),
      pingMs: speedTest.pingMs,
    }),
  );
  return (
    <HeroStatus
      title={t(`speedTest.ratings.${rating}.title`)}
      subtitle={t(`speedTest.ratings.${rating}.message`)}
      action={{ label: t('speedTest.testAgain'), icon: 'refresh', onPress: onStart }}
    />
  );
}

export function SpeedTestStatus(props: { activity: SpeedTestActivity; onStart(): void }) {
  const { activity, onStart } = props;
  const { t } = useLocale();
  switch (activity.state) {
    case 'idle':
      return (
        <HeroStatus
          title={t('speedTest.idle.title')}
          subtitle={t('speedTest.idle.message')}
          action={{ label: t('speedTest.start'), icon: 'play-arrow', onPress: onStart }}
        />
      );
    case 'running':
      return <RunningStatus progress={activity.progress} />;
    case 'done':
      return <ResultStatus speedTest={activity.speedTest} onStart={onStart} />;
    case 'failed':
      return (
        <HeroStatus
          title={t(`speedTest.failures.${activity.failure}.title`)}
          subtitle={t(`speedTest.failures.${activity.failure}.message`)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onStart }}
        />
      );
  }
}

const styles = StyleSheet.create({
  // As tall as the other states, so that the button stays in one position.
  running: { width: '100%', maxWidth: 280, gap: SPACING.sm },
  cancelButton: { marginTop: SPACING.base },
});
