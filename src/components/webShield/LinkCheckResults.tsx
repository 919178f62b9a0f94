import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import type { CheckedLink } from '../../types/webShield';
import { Button } from '../common/Button';
import { ListScreen } from '../common/ListScreen';
import { SectionLabel } from '../common/SectionLabel';
import { CheckedLinkCard } from './CheckedLinkCard';
import { LinkCheckSummary } from './LinkCheckSummary';

interface LinkCheckResultsProps {
  links: CheckedLink[];
  onRetry(): void;
  onCancel(): void;
  onCheckAnother(): void;
}

function isRetryable({ result }: CheckedLink): boolean {
  return result.status === 'unchecked' && ['offline', 'lookupFailed'].includes(result.reason);
}

function ResultButtons({ links, onRetry, onCancel, onCheckAnother }: LinkCheckResultsProps) {
  const { t } = useLocale();
  if (links.some(link => link.result.status === 'pending'))
    return <Button label={t('common.cancel')} variant="tonal" onPress={onCancel} />;
  const canRetry = links.some(isRetryable);
  return (
    <>
      {canRetry && <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
      <Button
        label={t('webShield.linkCheck.checkAnother')}
        variant={canRetry ? 'text' : 'primary'}
        onPress={onCheckAnother}
      />
    </>
  );
}

export function LinkCheckResults(props: LinkCheckResultsProps) {
  const { t } = useLocale();
  const { isShort } = useLayout();
  const { links, onRetry } = props;
  const buttons = <ResultButtons {...props} />;
  return (
    <ListScreen
      title={t('webShield.linkCheck.title')}
      state={{ status: 'ready', data: links, reloadData: onRetry }}
      items={links}
      itemLayout="cards"
      getKey={link => link.address}
      renderItem={link => <CheckedLinkCard link={link} />}
      emptyState={null}
      listFooter={isShort && buttons}
      footer={!isShort && buttons}
    >
      <LinkCheckSummary links={links} />
      <SectionLabel label={t('webShield.linkCheck.linkCount', { count: links.length })} />
    </ListScreen>
  );
}
