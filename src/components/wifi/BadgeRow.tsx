import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { Row, type RowProps } from '../common/Row';

interface BadgeRowProps extends Omit<RowProps, 'trailing' | 'children'> {
  badge: { label: string; tone: Tone } | null;
}

/** A Row whose badge moves below the text on a narrow screen. */
export function BadgeRow({ badge, ...rowProps }: BadgeRowProps) {
  const { isNarrow } = useLayout();
  if (!badge || !isNarrow) return <Row {...rowProps} trailing={badge && <Badge {...badge} />} />;
  return (
    <Row {...rowProps}>
      <View style={styles.badgeBelow}>
        <Badge {...badge} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  badgeBelow: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
