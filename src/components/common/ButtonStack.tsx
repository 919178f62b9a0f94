import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/metrics';

/** A main button over its alternatives. */
export function ButtonStack({ children }: PropsWithChildren) {
  return <View style={{ gap: SPACING.xs, marginTop: SPACING.xs }}>{children}</View>;
}
