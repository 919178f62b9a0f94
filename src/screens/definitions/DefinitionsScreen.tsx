import { EmptyState } from '../../components/common/EmptyState';
import { HeroScreen } from '../../components/common/HeroScreen';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { DefinitionsDetails } from '../../components/definitions/DefinitionsDetails';
import { DefinitionsHero, LoadingHero } from '../../components/definitions/DefinitionsHero';
import { FeedList } from '../../components/definitions/FeedList';
import { UpdateNotice } from '../../components/definitions/UpdateNotice';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { definitionsStatusStore } from '../../stores/definitionsStores';

export function DefinitionsScreen() {
  const { t } = useLocale();
  const state = useAppStore(definitionsStatusStore);
  const title = t('definitions.title');

  switch (state.status) {
    case 'loading':
      return (
        <HeroScreen title={title} hero={<LoadingHero />}>
          <Skeleton />
        </HeroScreen>
      );
    case 'error':
      return (
        <Screen title={title}>
          <EmptyState
            icon="gpp-maybe"
            tone="danger"
            title={t('definitions.unreadable.title')}
            message={t('definitions.unreadable.message')}
            action={{
              label: t('definitions.unreadable.restore'),
              icon: 'restore',
              onPress: state.reloadData,
            }}
          />
        </Screen>
      );
    case 'ready':
      return (
        <HeroScreen title={title} hero={<DefinitionsHero status={state.data} />}>
          <UpdateNotice status={state.data} />
          <DefinitionsDetails status={state.data} />
          <FeedList label={t('definitions.feeds.title')} />
        </HeroScreen>
      );
  }
}
