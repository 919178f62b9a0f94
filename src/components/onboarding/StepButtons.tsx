import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { Button, type ButtonAction, type ButtonProps } from '../common/Button';

/** The two buttons of a step. On a short screen they share a line, if their labels fit. */
export function StepButtons({ main, other }: { main: ButtonProps; other: ButtonAction }) {
  const { isShort } = useLayout();
  return (
    <View style={[styles.buttons, isShort && styles.horizontal]}>
      <Button {...main} style={isShort && styles.main} />
      <Button {...other} variant="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs },
  horizontal: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'center' },
  main: { flexGrow: 1 },
});
