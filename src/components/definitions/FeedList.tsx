import { useState, type PropsWithChildren } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { feedCreditsStore } from '../../stores/definitionsStores';
import type { FeedCredit } from '../../types/definitions';
import { AppText } from '../common/AppText';
import { DetailList } from '../common/DetailList';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { StoreContent } from '../common/StoreContent';

/** License files are wrapped for a terminal. */
const joinWrappedLines = (text: string) => text.replace(/(\S) *\n *(?=\S)/g, '$1 ');

function FeedSheet({ feed, onClose }: { feed: FeedCredit; onClose(): void }) {
  const { t } = useLocale();
  return (
    <Sheet title={feed.name} onClose={onClose}>
      <DetailList
        details={[
          { label: t('definitions.feeds.publisher'), value: feed.publisher },
          { label: t('definitions.feeds.license'), value: feed.license },
          { label: t('definitions.feeds.url'), value: feed.url },
        ]}
      />
      <Notice tone="neutral" message={t('definitions.feeds.adapted')} />
      {feed.licenseText ? (
        <AppText variant="caption" color="textMuted">
          {joinWrappedLines(feed.licenseText)}
        </AppText>
      ) : null}
    </Sheet>
  );
}

/** A row for each feed, which opens its credit. `children` are rows above them. */
export function FeedList({ label, children }: PropsWithChildren<{ label: string }>) {
  const state = useAppStore(feedCreditsStore);
  const [selectedFeed, setSelectedFeed] = useState<FeedCredit | null>(null);
  return (
    <>
      <StoreContent state={state}>
        {feeds => (
          <RowGroup label={label}>
            {children}
            {feeds.map(feed => (
              <Row
                key={feed.name}
                icon="source"
                tone="neutral"
                title={feed.name}
                subtitle={[feed.publisher, feed.license].filter(Boolean).join(' · ')}
                onPress={() => setSelectedFeed(feed)}
              />
            ))}
          </RowGroup>
        )}
      </StoreContent>
      {selectedFeed && <FeedSheet feed={selectedFeed} onClose={() => setSelectedFeed(null)} />}
    </>
  );
}
