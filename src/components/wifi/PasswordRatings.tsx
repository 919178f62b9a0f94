import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import type { PasswordRating } from '../../types/wifi';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

const RATINGS = ['strong', 'ok', 'weak'] as const;

const APPEARANCES = {
  strong: { icon: 'verified-user', tone: 'success' },
  ok: { icon: 'shield', tone: 'info' },
  weak: { icon: 'gpp-maybe', tone: 'warning' },
} as const;

const ADVICE_NAMES = { ok: 'lengthenPassword', weak: 'changePassword' } as const;

export function PasswordRatingScale() {
  const { t } = useLocale();
  return (
    <RowGroup label={t('wifi.password.scale')}>
      {RATINGS.map(rating => (
        <Row
          key={rating}
          {...APPEARANCES[rating]}
          title={t(`wifi.password.ratings.${rating}.title`)}
          subtitle={t(`wifi.password.ratings.${rating}.rule`)}
        />
      ))}
    </RowGroup>
  );
}

interface PasswordRatingResultProps {
  rating: PasswordRating;
  onDone(): void;
}

export function PasswordRatingResult({ rating, onDone }: PasswordRatingResultProps) {
  const { t } = useLocale();
  const title = t(`wifi.password.ratings.${rating}.title`);
  const reason = t(`wifi.findings.password.${rating}.reason`);
  useAnnouncement(title);
  return (
    <EmptyState
      {...APPEARANCES[rating]}
      title={title}
      message={reason}
      action={{ label: t('common.done'), onPress: onDone }}
    >
      {rating !== 'strong' && (
        <Notice icon="lightbulb-outline" message={t(`wifi.advice.${ADVICE_NAMES[rating]}`)} />
      )}
    </EmptyState>
  );
}
