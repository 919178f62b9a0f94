import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Row, type RowProps } from '../common/Row';

interface UsageRowProps extends Pick<RowProps, 'icon' | 'title' | 'subtitle'> {
  /** Shows the app's icon, and opens its page. */
  packageName: string | undefined;
  value: string;
  segments: { fraction: number; tone: Tone }[];
}

/** A row with a figure and its bar. */
export function UsageRow({ packageName, value, segments, ...rowProps }: UsageRowProps) {
  const navigation = useNavigation();
  const { toneAccents } = useTheme();
  const { isNarrow } = useLayout();
  const appProps = packageName !== undefined && {
    leading: <AppIcon packageName={packageName} />,
    onPress: () => navigation.navigate('AppUsage', { packageName }),
  };

  return (
    <Row
      {...rowProps}
      {...appProps}
      tone="neutral"
      hasChevron={false}
      trailing={
        !isNarrow && (
          <AppText variant="rowTitle" style={styles.value}>
            {value}
          </AppText>
        )
      }
    >
      {isNarrow && <AppText variant="action">{value}</AppText>}
      <View style={styles.bar}>
        <ProgressBar
          segments={segments.map(({ fraction, tone }) => ({ fraction, color: toneAccents[tone] }))}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A common width gives the bars of all rows the same scale.
  value: { minWidth: 88, textAlign: 'right' },
  bar: { marginTop: 6 },
});
