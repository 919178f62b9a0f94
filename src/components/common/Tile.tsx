import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <Card style={styles.card}>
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

/** Lays out Tiles two to a row. */
export function TileGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, flexBasis: '40%' },
  content: { flexGrow: 1, gap: SPACING.sm, padding: 14 },
});
