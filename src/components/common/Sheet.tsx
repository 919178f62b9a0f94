import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { RegisterSheetContext } from './SheetHost';

const MAX_SHEET_WIDTH = 560;
const SHEET_ANIMATION = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Keeps the title for TalkBack only, where the content draws its own. */
  isTitleHidden?: boolean;
  onClose(): void;
}

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1]),
  }));
  return (
    <Animated.View style={[style, fadeStyle, { backgroundColor: colors.scrim }]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => sheet.close()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View style={[style, styles.background, { backgroundColor: useTheme().colors.surface }]} />
  );
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.outline }]} />;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={...} />}`. */
export function Sheet({ title, isTitleHidden, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const registerSheet = use(RegisterSheetContext);
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useLayout().width - MAX_SHEET_WIDTH) / 2);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerSheet();
  }, [registerSheet]);
  useBackHandler(onClose);

  // After an unmount, the library keeps the content on screen until it has slid away.
  const isUnmounted = () => modalRef.current === null;

  function handleDismiss() {
    // The library also reports the dismissal that follows an unmount, when another sheet may be open.
    if (!isUnmounted()) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      animationConfigs={SHEET_ANIMATION}
      topInset={insets.top + SPACING.base}
      android_keyboardInputMode="adjustResize"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          // The second tap of a double tap on Cancel would land on the button above it.
          onStartShouldSetResponderCapture={isUnmounted}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {!isTitleHidden && (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Lets Rows, which have padding of their own, align with a sheet's text. */
export function SheetRows({ children }: PropsWithChildren) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    opacity: 0.6,
  },
  content: { gap: 14, paddingHorizontal: 20 },
  rows: { marginHorizontal: -SPACING.base },
});
