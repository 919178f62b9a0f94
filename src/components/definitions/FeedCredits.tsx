import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { definitionsStatusStore } from '../../stores/definitionsStores';
import { Row } from '../common/Row';
import { FeedList } from './FeedList';

/** The section of About with the definitions' version and each feed's credit. */
export function FeedCredits() {
  const { t } = useLocale();
  const version = useAppStore(definitionsStatusStore).data?.summary.version;
  return (
    <FeedList label={t('definitions.title')}>
      <Row icon="tag" title={t('definitions.version')} subtitle={version} />
    </FeedList>
  );
}
