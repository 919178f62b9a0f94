import { useEffect, useState } from 'react';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { HeroScreen } from '../../components/common/HeroScreen';
import { RecentSpeedTests } from '../../components/speedTest/RecentSpeedTests';
import { SpeedFigures } from '../../components/speedTest/SpeedFigures';
import { SpeedGauge } from '../../components/speedTest/SpeedGauge';
import { SpeedTestStatus } from '../../components/speedTest/SpeedTestStatus';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import type { SpeedTestActivity } from '../../types/speedTest';

function getMeasuredValues(activity: SpeedTestActivity) {
  if (activity.state === 'done') return activity.speedTest;
  return activity.state === 'running' ? activity.progress : {};
}

export function SpeedTestScreen() {
  const { t } = useLocale();
  const { speedTest } = useServices();
  const { runAction } = useAction();
  const activity = useServiceState(speedTest.getActivity);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  useAnnouncement(
    activity.state === 'failed' ? t(`speedTest.failures.${activity.failure}.title`) : null,
  );
  // An outcome describes the connection of that moment, so a later visit does not open on it.
  useEffect(() => speedTest.dismissOutcome, [speedTest]);

  function startTest(isDataUseAccepted: boolean) {
    runAction(async () => {
      const { needsConsent } = await speedTest.runSpeedTest({ isDataUseAccepted });
      setIsWarningOpen(needsConsent);
    });
  }

  return (
    <HeroScreen
      title={t('speedTest.title')}
      hero={
        <>
          <SpeedGauge activity={activity} />
          <SpeedTestStatus activity={activity} onStart={() => startTest(false)} />
        </>
      }
    >
      <SpeedFigures {...getMeasuredValues(activity)} />
      <RecentSpeedTests />
      {isWarningOpen && (
        <ConfirmSheet
          title={t('speedTest.dataWarning.title')}
          message={t('speedTest.dataWarning.message')}
          confirmLabel={t('speedTest.dataWarning.confirm')}
          onConfirm={() => startTest(true)}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </HeroScreen>
  );
}
