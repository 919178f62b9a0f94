import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { useAction } from '../../hooks/useAction';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { diagnosticLogStore } from '../../stores/settingsStores';

export function DiagnosticLogScreen() {
  const { t, formatDateTime } = useLocale();
  const { diagnosticLog } = useServices();
  const { runAction } = useAction();
  const log = useAppStore(diagnosticLogStore);
  const hasEntries = Boolean(log.data?.length);

  return (
    <ListScreen
      title={t('settings.diagnostics.logTitle')}
      state={log}
      items={log.data}
      getKey={entry => String(entry.id)}
      renderItem={({ event, detail, loggedAt }) => (
        <Row title={event} subtitle={formatDateTime(loggedAt)} detail={detail} />
      )}
      emptyState={
        <EmptyState
          icon="article"
          title={t('settings.diagnostics.emptyTitle')}
          message={t('settings.diagnostics.emptyMessage')}
        />
      }
      footer={
        hasEntries && (
          <Button
            label={t('settings.diagnostics.share')}
            icon="share"
            onPress={() => runAction(diagnosticLog.shareLog)}
          />
        )
      }
    >
      {hasEntries && <Notice message={t('settings.diagnostics.contents')} />}
    </ListScreen>
  );
}
