import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { CheckedLink } from '../../types/webShield';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LINK_STATUS_STYLES } from './CheckedLinkCard';

/** One answer for the whole message. `links` has the most urgent result first. */
export function LinkCheckSummary({ links }: { links: CheckedLink[] }) {
  const { t } = useLocale();
  const { toneBackgrounds } = useTheme();
  const status = links[0]?.result.status ?? 'pending';
  const count = links.filter(link => link.result.status === status).length;
  const { icon, tone } = LINK_STATUS_STYLES[status];
  const title = t(`webShield.linkCheck.summaries.${status}.title`, { count });
  const advice = t(`webShield.linkCheck.summaries.${status}.advice`);
  useAnnouncement(`${title}. ${advice}`);

  return (
    <View accessible style={[styles.summary, { backgroundColor: toneBackgrounds[tone] }]}>
      <Icon name={icon} size={48} color={tone} />
      <AppText role="heading" variant="title" color={tone} isCentered>
        {title}
      </AppText>
      <AppText isCentered>{advice}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.base,
    borderRadius: RADIUS.card,
  },
});
