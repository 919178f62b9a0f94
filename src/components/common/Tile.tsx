import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Undefined while it loads. */
  status: string | undefined;
  statusTone?: Tone;
  onPress(): void;
}

export function Tile({ icon, tone, title, status = ' ', statusTone, onPress }: TileProps) {
  const { hasLargeText } = useLayout();
  return (
    <Card style={{ flexGrow: 1, flexBasis: hasLargeText ? '100%' : '40%' }}>
      <Touchable onPress={onPress} style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <View>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" color={statusTone ?? 'textMuted'} numberOfLines={3}>
            {status}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

/** Lays out Tiles two to a row, or one with a large font. */
export function TileGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.sm, padding: 14 },
});
