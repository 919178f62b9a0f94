import { CleanerContent } from '../../components/cleaner/CleanerContent';
import { CleanerFooter } from '../../components/cleaner/CleanerFooter';
import { CleanerHero } from '../../components/cleaner/CleanerHero';
import { useAnalysisRefresh } from '../../components/cleaner/useAnalysisRefresh';
import { HeroScreen } from '../../components/common/HeroScreen';
import { Screen } from '../../components/common/Screen';
import { PermissionCard } from '../../components/permissions/PermissionCard';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';

export function CleanerScreen() {
  const { t } = useLocale();
  const { cleaner } = useServices();
  const { runAction } = useAction();
  const { isGranted } = usePermission('storage');
  const activity = useServiceState(cleaner.getActivity);
  const startAnalysis = () => runAction(cleaner.runAnalysis);
  useAnalysisRefresh();

  if (!isGranted) {
    return (
      <Screen title={t('cleaner.title')}>
        <PermissionCard
          kind="storage"
          icon="cleaning-services"
          message={t('cleaner.needsStorage')}
        />
      </Screen>
    );
  }

  const content = <CleanerContent activity={activity} onAnalyze={startAnalysis} />;
  if (activity.state === 'analysisCancelled' || activity.state === 'failed')
    return <Screen title={t('cleaner.title')}>{content}</Screen>;

  return (
    <HeroScreen
      // Each state starts at the top, wherever the last one was scrolled to.
      key={activity.state}
      title={t('cleaner.title')}
      actions={
        activity.state === 'ready'
          ? [{ icon: 'refresh', label: t('cleaner.analyzeAgain'), onPress: startAnalysis }]
          : []
      }
      hero={<CleanerHero activity={activity} />}
      footer={<CleanerFooter activity={activity} />}
    >
      {content}
    </HeroScreen>
  );
}
