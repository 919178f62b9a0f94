import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';

interface OptionGridProps {
  label: string;
  options: { value: string; label: string }[];
  selectedValue: string;
  onSelect(value: string): void;
}

/** Radio buttons with short labels, four to a row. */
export function OptionGrid({ label, options, selectedValue, onSelect }: OptionGridProps) {
  const { primary, background } = useTheme().colors;
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              style={[styles.cell, { backgroundColor: isSelected ? primary : background }]}
              onPress={() => onSelect(option.value)}
            >
              <AppText
                variant="action"
                color={isSelected ? 'onPrimary' : 'text'}
                isCentered
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  cell: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    borderRadius: RADIUS.iconTile,
  },
});
