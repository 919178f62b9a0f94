import type { VpnSessionRepository } from '../../db/vpnSessionRepository';
import type { VpnEndCode, VpnService, VpnSession, VpnState } from '../../types/vpn';
import { createEmitter } from '../../utils/createEmitter';
import type { ServiceContext } from '../serviceContext';
import {
  createVpnConnection,
  type VpnConnection,
  type VpnConnectionDependencies,
} from './createVpnConnection';
import type { VpnReporter } from './createVpnReporter';
import { VpnError } from './VpnError';

interface VpnServiceDependencies
  extends
    VpnConnectionDependencies,
    Pick<ServiceContext, 'backgroundGateway' | 'crypto' | 'runBackgroundTask'> {
  sessionRepository: VpnSessionRepository;
  reporter: VpnReporter;
}

interface VpnStateMachine extends VpnService {
  /** Reads the tunnel: updates the counters, and detects a revocation or a silent peer. */
  refreshState(): Promise<void>;
  /** Like `refreshState`, and stores the counters, so that they survive the death of the process. */
  checkpointSession(): Promise<void>;
  /** Resumes or ends the session that the previous JavaScript runtime left open. */
  recoverSession(): Promise<void>;
}

function getEndState(code: VpnEndCode | null): VpnState {
  return code === null || code === 'REVOKED' || code === 'INTERRUPTED'
    ? { state: 'disconnected', dropCode: code }
    : { state: 'error', errorCode: code };
}

/**
 * `activeConnection` changes synchronously, and only that connection may change the state.
 * A late result of any earlier connection therefore has no effect.
 */
export function createVpnService(dependencies: VpnServiceDependencies): VpnStateMachine {
  const { backgroundGateway, clock, crypto, diagnostics, reporter, runBackgroundTask } =
    dependencies;
  const stateChanges = createEmitter<VpnState>();
  let state = getEndState(null);
  let activeConnection: VpnConnection | null = null;
  let lastAttempt = Promise.resolve();

  function setState(nextState: VpnState) {
    state = nextState;
    stateChanges.emit(state);
  }

  function setConnectedState(connection: VpnConnection) {
    const { region, durationMs, bytesIn, bytesOut } = connection.getSession();
    setState({ state: 'connected', region, durationMs, bytesIn, bytesOut });
  }

  const synchronizeMonitor = () =>
    backgroundGateway.setMonitorEnabled('vpn', activeConnection !== null);

  function createSession(region: string): VpnSession {
    return {
      id: crypto.randomUUID(),
      region,
      state: 'connecting',
      requestedAt: clock.getNow().toISOString(),
      startedAt: null,
      durationMs: 0,
      bytesIn: 0,
      bytesOut: 0,
      errorCode: null,
      leaseId: null,
    };
  }

  async function closeConnection(connection: VpnConnection, errorCode: VpnEndCode | null) {
    await connection.closeTunnel();
    const endState = getEndState(errorCode);
    await reporter.reportEnded({ ...connection.getSession(), state: endState.state, errorCode });
  }

  async function endConnection(connection: VpnConnection | null, code: VpnEndCode | null) {
    if (connection !== activeConnection) return;
    activeConnection = null;
    setState(getEndState(code));
    if (connection) await closeConnection(connection, code);
    await synchronizeMonitor();
  }

  async function handleFailure(connection: VpnConnection, error: unknown) {
    if (connection !== activeConnection) return;
    const code = error instanceof VpnError ? error.code : 'TUNNEL_FAILED';
    diagnostics.recordError(`vpn.${code}`, error);
    await endConnection(connection, code);
  }

  /** Shows `connecting` until `reachPeer` settles. */
  function startAttempt(connection: VpnConnection, reachPeer: () => Promise<void>) {
    const { region, startedAt } = connection.getSession();
    setState({ state: 'connecting', region, isReconnecting: startedAt !== null });
    lastAttempt = runBackgroundTask(async () => {
      await reachPeer();
      if (connection !== activeConnection) return;
      setConnectedState(connection);
      await reporter.reportConnected(connection.getSession());
    }).catch(error => handleFailure(connection, error));
    return lastAttempt;
  }

  async function refreshState() {
    const connection = activeConnection;
    const isConnected = () => connection === activeConnection && state.state === 'connected';
    if (connection === null || !isConnected()) return;
    try {
      const isHandshakeCurrent = await connection.checkHandshake();
      if (!isConnected()) return;
      if (isHandshakeCurrent) setConnectedState(connection);
      else await startAttempt(connection, connection.confirmPeer);
    } catch (error) {
      await handleFailure(connection, error);
    }
  }

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    disconnect: () => endConnection(activeConnection, null),
    refreshState,

    connect(region) {
      const previousConnection = activeConnection;
      if (previousConnection?.requestedRegion === region) return lastAttempt;
      const teardown = previousConnection && closeConnection(previousConnection, null);
      const connection = createVpnConnection(dependencies, createSession(region));
      activeConnection = connection;
      const save = reporter.saveSession(connection.getSession());
      return startAttempt(connection, async () => {
        await Promise.all([teardown, save, synchronizeMonitor()]);
        // When a tunnel stops, Android reports no network until the one under it takes over.
        if (previousConnection === null) await connection.assertCanConnect();
        await connection.openTunnel();
      });
    },

    async checkpointSession() {
      await refreshState();
      if (activeConnection && state.state === 'connected')
        await reporter.saveSession({ ...activeConnection.getSession(), state: 'connected' });
    },

    async recoverSession() {
      for (const session of await dependencies.sessionRepository.listOpenSessions()) {
        const connection = createVpnConnection(dependencies, session);
        activeConnection = connection;
        // The tunnel ends with the process, but outlives a restart of JavaScript alone.
        if (session.state === 'connected' && (await dependencies.vpnTunnel.getStatistics())) {
          void startAttempt(connection, connection.confirmPeer);
          break;
        }
        await endConnection(connection, 'INTERRUPTED');
      }
      await synchronizeMonitor();
    },
  };
}
