import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

export function Notice({ message, tone = 'info', icon = 'info-outline' }: NoticeProps) {
  const { toneBackgrounds } = useTheme();
  return (
    <View accessible style={[styles.notice, { backgroundColor: toneBackgrounds[tone] }]}>
      <Icon name={icon} size={22} color={tone} />
      <AppText variant="action" color={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.iconTile,
  },
  message: { flex: 1, fontWeight: '400' },
});
