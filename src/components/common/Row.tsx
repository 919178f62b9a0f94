import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Emphasizes the subtitle as a status, such as "Needs permission". */
  subtitleTone?: Tone;
  /** A muted line below the subtitle. */
  detail?: string;
  /** With a large font it gives its width to the text. */
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an AppIcon. */
  leading?: ReactNode;
  /** With a large font it moves below the text. */
  value?: string;
  /** On a narrow screen it moves below the text. */
  badge?: BadgeProps | null;
  /** Passive content at the end. */
  trailing?: ReactNode;
  /** A button of its own at the end. On a narrow screen it moves below the text. */
  action?: ReactNode;
  /** Content below the subtitle, such as a ProgressBar. */
  children?: ReactNode;
  /** Makes the whole row a switch, checkbox or radio button, with no chevron. */
  control?: { role: 'switch' | 'checkbox' | 'radio'; isChecked: boolean };
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  subtitle,
  subtitleTone,
  icon,
  value,
  action,
  control,
  onPress,
  ...props
}: RowProps) {
  const { isNarrow, hasLargeText } = useLayout();
  const hasChevron = props.hasChevron ?? Boolean(onPress && !control && !action);
  const badge = props.badge && <Badge {...props.badge} />;
  const mainStyle = [styles.main, !isNarrow && (action ? styles.besideAction : styles.flexible)];
  const content = (
    <>
      {props.leading ?? (icon && !hasLargeText && <IconTile icon={icon} tone={props.tone} />)}
      <View style={styles.flexible}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color={subtitleTone ?? 'textMuted'}
            style={subtitleTone && styles.status}
          >
            {subtitle}
          </AppText>
        ) : null}
        {props.detail ? (
          <AppText variant="caption" color="textMuted">
            {props.detail}
          </AppText>
        ) : null}
        {value && hasLargeText ? <AppText variant="rowTitle">{value}</AppText> : null}
        {props.children}
        {isNarrow && badge && <View style={styles.badgeBelow}>{badge}</View>}
      </View>
      {value && !hasLargeText ? (
        <AppText variant="rowTitle" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {!isNarrow && badge}
      {props.trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  return (
    <View style={!isNarrow && styles.horizontal}>
      {onPress ? (
        <Touchable
          role={control?.role ?? 'button'}
          aria-checked={control?.isChecked}
          disabled={props.isDisabled}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {action ? (
        <View style={isNarrow ? styles.actionBelow : styles.actionBeside}>{action}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  main: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.base,
    paddingVertical: 11,
  },
  flexible: { flex: 1 },
  besideAction: { flex: 1, paddingRight: SPACING.sm },
  status: { fontWeight: '500' },
  value: { maxWidth: '40%', textAlign: 'right' },
  badgeBelow: { alignItems: 'flex-start', marginTop: SPACING.xs },
  actionBeside: { paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  actionBelow: { paddingHorizontal: SPACING.base, paddingBottom: SPACING.md },
});
