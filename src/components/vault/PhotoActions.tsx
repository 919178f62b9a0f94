import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { SPACING } from '../../theme/metrics';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

const ACTIONS = [
  { operation: 'restore', icon: 'unarchive', tone: 'info' },
  { operation: 'delete', icon: 'delete-outline', tone: 'danger' },
] as const;

/** Keeps its own `ids`, so that a change of the list cannot redirect it to another photo. */
interface PendingRequest {
  operation: 'restore' | 'delete';
  ids: string[];
}

/** Restore and Delete for the photos `ids`, each with its confirmation. */
export function PhotoActions({ ids, onConfirmed }: { ids: string[]; onConfirmed?(): void }) {
  const { t } = useLocale();
  const { vault } = useServices();
  const { runAction } = useAction();
  const activity = useServiceState(vault.getActivity);
  const [request, setRequest] = useState<PendingRequest | null>(null);

  function runRequest(confirmedRequest: PendingRequest) {
    const runBatch =
      confirmedRequest.operation === 'restore' ? vault.restoreItems : vault.deleteItems;
    runAction(() => runBatch(confirmedRequest.ids));
    onConfirmed?.();
  }

  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ operation, icon, tone }) => (
        <Button
          key={operation}
          label={t(`vault.${operation}.action`)}
          icon={icon}
          variant="tonal"
          tone={tone}
          isCompact
          isDisabled={ids.length === 0 || activity.state !== 'idle'}
          isBusy={activity.state === 'running' && activity.operation === operation}
          onPress={() => setRequest({ operation, ids })}
          style={styles.action}
        />
      ))}
      {request && (
        <ConfirmSheet
          title={t(`vault.${request.operation}.confirmTitle`, { count: request.ids.length })}
          message={t(`vault.${request.operation}.confirmMessage`, { count: request.ids.length })}
          confirmLabel={t(`vault.${request.operation}.confirm`)}
          isDestructive={request.operation === 'delete'}
          onConfirm={() => runRequest(request)}
          onClose={() => setRequest(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: '40%' },
});
