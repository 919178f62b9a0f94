import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  const { isShort } = useLayout();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={isShort ? 72 : 100} isRound />
      <View style={styles.content}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
        {children}
        {action && <Button {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.base,
    padding: SPACING.lg,
  },
  content: { width: '100%', maxWidth: 340, gap: SPACING.sm },
  action: { marginTop: SPACING.md },
});
