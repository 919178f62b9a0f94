import type { PropsWithChildren, ReactNode } from 'react';
import type { StoreState } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useLocale';
import type { Threat } from '../../types/threats';
import { ListScreen } from '../common/ListScreen';
import { SectionLabel } from '../common/SectionLabel';
import { RemovalStepSheet } from './RemovalStepSheet';
import { ThreatCard } from './ThreatCard';
import { ThreatDetailsSheet } from './ThreatDetailsSheet';
import { useThreatActions } from './useThreatActions';

interface ThreatListScreenProps extends PropsWithChildren {
  title: string;
  state: StoreState<unknown>;
  threats: Threat[] | undefined;
  /** Opens the details of this threat. */
  initialThreatId?: string;
  emptyState: ReactNode;
  listFooter?: ReactNode;
}

/** A list of threat cards with the sheets that their actions open. */
export function ThreatListScreen({
  threats = [],
  initialThreatId,
  children,
  ...listProps
}: ThreatListScreenProps) {
  const { t } = useLocale();
  const actions = useThreatActions(initialThreatId);
  const { sheet } = actions;
  const openThreats = threats.filter(threat => threat.status === 'open');
  const sheetThreat = openThreats.find(threat => threat.id === sheet?.threatId);

  return (
    <>
      <ListScreen
        {...listProps}
        items={[...openThreats, ...threats.filter(threat => threat.status !== 'open')]}
        itemLayout="cards"
        getKey={threat => threat.id}
        renderItem={threat => <ThreatCard threat={threat} actions={actions} />}
      >
        {children}
        {threats.length > 0 && (
          <SectionLabel
            label={t(openThreats.length > 0 ? 'common.needsAttention' : 'threats.allHandled')}
          />
        )}
      </ListScreen>
      {sheetThreat && sheet?.name === 'details' && (
        <ThreatDetailsSheet threat={sheetThreat} actions={actions} />
      )}
      {sheetThreat && sheet && sheet.name !== 'details' && (
        <RemovalStepSheet
          key={sheet.name}
          step={sheet.name}
          threat={sheetThreat}
          actions={actions}
        />
      )}
    </>
  );
}
