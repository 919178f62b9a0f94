import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import {
  isForeignDocument,
  type DeleteOutcome,
  type UninstallOutcome,
} from '../../services/threats/createThreatService';
import type { Threat } from '../../types/threats';
import { showToast } from '../common/Toast';
import { isInstalledStalkerware } from './threatPresentation';

/** A question before a removal, or the extra step after one that did not succeed. */
export type RemovalStep =
  | 'confirmDelete'
  | 'confirmDeleteArchive'
  | 'confirmStalkerware'
  | 'foreignDocument'
  | Exclude<UninstallOutcome | DeleteOutcome, 'removed'>;

interface ThreatSheetState {
  name: 'details' | RemovalStep;
  threatId: string;
}

export type ThreatActions = ReturnType<typeof useThreatActions>;

export function useThreatActions(initialThreatId?: string) {
  const { t } = useLocale();
  const { threats } = useServices();
  const { runAction } = useAction();
  const [sheet, setSheet] = useState<ThreatSheetState | null>(
    initialThreatId ? { name: 'details', threatId: initialThreatId } : null,
  );

  function removeThreat({ id, targetKind, label }: Threat) {
    setSheet(null);
    runAction(async () => {
      const outcome = await (targetKind === 'app'
        ? threats.uninstallApp(id)
        : threats.deleteFile(id));
      if (outcome === 'removed') return showToast(t('threats.removed', { name: label }));
      const showStep = () => setSheet({ name: outcome, threatId: id });
      // Usually the user has cancelled Android's dialog, so the advice stays out of the way.
      if (outcome !== 'stillInstalled') return showStep();
      showToast(t('threats.stillInstalled', { name: label }), {
        label: t('threats.help'),
        onPress: showStep,
      });
    });
  }

  return {
    sheet,
    removeThreat,
    closeSheet: () => setSheet(null),
    showDetails: (threat: Threat) => setSheet({ name: 'details', threatId: threat.id }),

    beginRemoval(threat: Threat) {
      const threatId = threat.id;
      if (isForeignDocument(threat)) setSheet({ name: 'foreignDocument', threatId });
      else if (threat.archiveEntry) setSheet({ name: 'confirmDeleteArchive', threatId });
      else if (threat.targetKind === 'file') setSheet({ name: 'confirmDelete', threatId });
      else if (isInstalledStalkerware(threat)) setSheet({ name: 'confirmStalkerware', threatId });
      else removeThreat(threat);
    },

    ignoreThreat(threat: Threat) {
      setSheet(null);
      runAction(async () => {
        await threats.ignoreThreat(threat.id);
        showToast(t('threats.ignored', { name: threat.label }), {
          label: t('common.undo'),
          onPress: () => runAction(() => threats.unignoreHash(threat.sha256)),
        });
      });
    },
  };
}
