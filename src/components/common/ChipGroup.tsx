import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  /** Names the group for TalkBack. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>) {
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected ? selectedColors : unselectedColors]}>
                <AppText variant="action" color={isSelected ? 'onPrimary' : 'text'}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  group: { flexDirection: 'row', gap: SPACING.sm },
  target: { minHeight: SIZE.touchTarget, justifyContent: 'center', borderRadius: RADIUS.pill },
  chip: {
    paddingHorizontal: SPACING.base,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
