import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  /** Names the group for TalkBack. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  /** Gives the chips equal widths: four to a row, or two with a large font. */
  isGrid?: boolean;
  onSelect(value: NoInfer<Value>): void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  isGrid,
  onSelect,
}: ChipGroupProps<Value>) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const gridCellStyle = { flexGrow: 1, flexBasis: hasLargeText ? '40%' : '21%' } as const;
  const selectedColors = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.target, isGrid && gridCellStyle]}
          >
            <View
              style={[
                styles.chip,
                isGrid && styles.gridChip,
                isSelected ? selectedColors : unselectedColors,
              ]}
            >
              <AppText variant="action" color={isSelected ? 'onPrimary' : 'text'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  gridChip: { paddingHorizontal: 0 },
  chip: {
    paddingHorizontal: SPACING.base,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
