import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';

interface SheetHeadingProps {
  icon: ReactNode;
  title: string;
  caption: string | null;
  badge: ReactNode;
}

export function SheetHeading({ icon, title, caption, badge }: SheetHeadingProps) {
  return (
    <View accessible style={styles.heading}>
      {icon}
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        {caption ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
