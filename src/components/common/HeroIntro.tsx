import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { HeroStatus } from './HeroStatus';
import { Icon, type IconName } from './Icon';

interface HeroIntroProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** The hero over a form. A short screen has no icon, so that a field stays above the keyboard. */
export function HeroIntro({ icon, title, subtitle }: HeroIntroProps) {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  return (
    <>
      {!isShort && (
        <View style={[styles.halo, { backgroundColor: colors.heroHalo }]}>
          <View style={[styles.disc, { backgroundColor: colors.heroSurface }]}>
            <Icon name={icon} size={44} color="onHero" />
          </View>
        </View>
      )}
      <HeroStatus title={title} subtitle={subtitle} />
    </>
  );
}

const styles = StyleSheet.create({
  halo: { padding: SPACING.md, borderRadius: RADIUS.pill },
  disc: { padding: 20, borderRadius: RADIUS.pill },
});
