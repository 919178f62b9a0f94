import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { DANGER_GRADIENT } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { GradientBackground } from '../common/GradientBackground';
import { Header } from '../common/Header';
import { BlockWarning } from './BlockWarning';

export function BlockPage() {
  const { t } = useLocale();
  const { webShield } = useServices();
  const { runAction } = useAction();
  const { left, right, bottom } = useSafeAreaInsets();
  const block = useServiceState(webShield.getBlock);
  const goBack = () => runAction(webShield.goBack);
  useBackHandler(goBack);

  return (
    <View style={styles.page}>
      <GradientBackground gradient={DANGER_GRADIENT} />
      {block && (
        <View style={{ flex: 1, paddingLeft: left, paddingRight: right, paddingBottom: bottom }}>
          {/* Hidden from TalkBack, so that the warning is the first element it can focus. */}
          <View aria-hidden>
            <Header title={t('webShield.blockPage.header')} isOnHero />
          </View>
          <BlockWarning url={block.visit.url} detection={block.detection} />
          <View style={styles.buttons}>
            <Button label={t('webShield.blockPage.goBack')} variant="dangerHero" onPress={goBack} />
            <Button
              label={t('webShield.blockPage.proceed')}
              variant="heroText"
              onPress={() => runAction(webShield.proceedToSite)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: DANGER_GRADIENT[2] },
  buttons: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
