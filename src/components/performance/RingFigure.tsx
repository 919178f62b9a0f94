import { View } from 'react-native';
import { AppText } from '../common/AppText';

/** A number over its unit, inside a StatusRing. */
export function RingFigure({ value, unit }: { value: string; unit: string }) {
  return (
    <View accessible>
      <AppText variant="display" color="onHero" isCentered maxFontSizeMultiplier={1}>
        {value}
      </AppText>
      <AppText color="onHeroMuted" isCentered maxFontSizeMultiplier={1.2}>
        {unit}
      </AppText>
    </View>
  );
}
