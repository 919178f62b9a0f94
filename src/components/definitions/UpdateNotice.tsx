import type { ComponentProps } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import type { DefinitionsStatus } from '../../types/definitions';
import { Notice } from '../common/Notice';

/** Explains how the last check ended, or that the definitions are old. */
export function UpdateNotice({ status }: { status: DefinitionsStatus }) {
  const { t } = useLocale();
  const outcome = status.lastCheck?.outcome;

  function getNoticeProps(): ComponentProps<typeof Notice> | null {
    switch (outcome?.result) {
      case 'failed': {
        const message = `${t(`definitions.failures.${outcome.reason}`)} ${t('definitions.kept')}`;
        return { message, tone: 'warning', icon: 'error-outline' };
      }
      case 'deferred':
      case 'cancelled':
        return { message: t(`definitions.notices.${outcome.result}`) };
      default:
        if (status.isOutdated) {
          return { message: t('definitions.notices.outdated'), tone: 'warning', icon: 'update' };
        }
        return outcome?.result === 'updated'
          ? { message: t('definitions.notices.updated'), tone: 'success', icon: 'check-circle' }
          : null;
    }
  }

  const noticeProps = status.activity.state === 'idle' ? getNoticeProps() : null;
  useAnnouncement(noticeProps?.message ?? null);
  return noticeProps && <Notice {...noticeProps} />;
}
