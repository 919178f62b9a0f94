import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface HeroStatusProps {
  title: string;
  subtitle?: string;
  action?: ButtonProps;
}

/** The headline, caption and main button under the hero's ring. TalkBack speaks a new headline. */
export function HeroStatus({ title, subtitle, action }: HeroStatusProps) {
  const maxWidth = useLayout().hasLargeText ? undefined : 280;
  return (
    <View style={styles.status}>
      <AppText aria-live="polite" variant="headline" color="onHero" isCentered>
        {title}
      </AppText>
      {subtitle ? (
        <AppText color="onHeroMuted" isCentered>
          {subtitle}
        </AppText>
      ) : null}
      {action && <Button variant="hero" {...action} style={[styles.action, { maxWidth }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch' },
  action: { width: '100%', alignSelf: 'center', marginTop: SPACING.base },
});
