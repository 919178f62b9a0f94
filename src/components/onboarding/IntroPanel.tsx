import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/metrics';
import { ONBOARDING_PANELS, type OnboardingPanel } from '../../types/onboarding';
import { AppText } from '../common/AppText';
import { HeroScreen } from '../common/HeroScreen';
import { HeroStatus } from '../common/HeroStatus';
import { Icon } from '../common/Icon';
import { ShieldMark } from '../common/ShieldMark';
import { StatusRing } from '../common/StatusRing';
import { PageIndicator } from './PageIndicator';
import { StepButtons } from './StepButtons';
import { SwipeArea } from './SwipeArea';

const RING_HEIGHT_FRACTION = 0.34;
const MAX_RING_SIZE = 300;
const PANEL_ICONS = { privacy: 'lock', performance: 'speed' } as const;

interface IntroPanelProps {
  panel: OnboardingPanel;
  onNext(): void;
  onBack(): void;
  onSkip(): void;
}

function PanelHero({ panel, fraction }: { panel: OnboardingPanel; fraction: number }) {
  const { height, isShort } = useLayout();
  const ringSize = Math.min(MAX_RING_SIZE, Math.round(height * RING_HEIGHT_FRACTION));
  return (
    <>
      <StatusRing tone="progress" fraction={fraction} size={ringSize}>
        {panel === 'security' ? (
          <ShieldMark symbol="logo" size={ringSize * 0.4} />
        ) : (
          <Icon name={PANEL_ICONS[panel]} color="onHero" size={Math.round(ringSize / 3)} />
        )}
      </StatusRing>
      {!isShort && <HeroStatus title="Quillon" />}
    </>
  );
}

export function IntroPanel({ panel, onNext, onBack, onSkip }: IntroPanelProps) {
  const { t } = useLocale();
  const { isShort } = useLayout();
  const pageIndex = ONBOARDING_PANELS.indexOf(panel);
  const pageCount = ONBOARDING_PANELS.length;
  const isLastPage = pageIndex === pageCount - 1;

  return (
    <SwipeArea onSwipeLeft={onNext} onSwipeRight={onBack}>
      <HeroScreen
        title=""
        hero={<PanelHero panel={panel} fraction={(pageIndex + 1) / pageCount} />}
        footer={
          <>
            <PageIndicator pageIndex={pageIndex} pageCount={pageCount} />
            <StepButtons
              main={{
                label: t(isLastPage ? 'onboarding.start' : 'onboarding.next'),
                onPress: onNext,
              }}
              other={
                isLastPage
                  ? { label: t('common.back'), onPress: onBack }
                  : { label: t('onboarding.skip'), onPress: onSkip }
              }
            />
          </>
        }
      >
        <View aria-live="polite" style={styles.text}>
          <AppText role="heading" variant={isShort ? 'title' : 'headline'} isCentered>
            {t(`onboarding.panels.${panel}.title`)}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t(`onboarding.panels.${panel}.message`)}
          </AppText>
          {/* On the first panel, so that Skip cannot pass it. These lookups need no permission. */}
          {pageIndex === 0 && (
            <AppText variant="caption" color="textMuted" isCentered>
              {t('onboarding.lookupDisclosure')}
            </AppText>
          )}
        </View>
      </HeroScreen>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  text: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
