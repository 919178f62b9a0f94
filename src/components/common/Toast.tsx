import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

const TAB_BAR_CLEARANCE = 72;

export function showToast(message: string, action?: ButtonAction) {
  Toast.show({ text1: message, props: { action }, visibilityTime: action ? 7000 : 4000 });
}

function Snackbar({
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ButtonAction }>) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  useAnnouncement(isVisible ? (text1 ?? null) : null);
  if (!isVisible) return null;

  function handleAction() {
    hide();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.snackbar,
        hasLargeText && styles.wrapped,
        { backgroundColor: colors.toast, borderColor: colors.outline },
      ]}
    >
      <AppText
        role="alert"
        color="onToast"
        style={[styles.message, hasLargeText && styles.fullWidth]}
      >
        {text1}
      </AppText>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText variant="action" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = { snackbar: (params: ToastConfigParams<object>) => <Snackbar {...params} /> };

export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="snackbar"
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  snackbar: {
    width: '92%',
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.iconTile,
  },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fullWidth: { flexBasis: '100%' },
  message: { flex: 1, paddingHorizontal: SPACING.base, paddingVertical: 14 },
  action: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.base,
  },
});
