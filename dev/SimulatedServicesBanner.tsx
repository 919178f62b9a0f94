import type { PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

export function SimulatedServicesBanner({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
      <Text style={[styles.banner, { paddingBottom: bottom + 4 }]}>Simulated services</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  banner: {
    paddingTop: 4,
    backgroundColor: '#FDBA74',
    color: '#431407',
    fontWeight: '700',
    textAlign: 'center',
  },
});
