import { createRemoteBehavior } from '../createRemoteBehavior';

export function createFakePortalProbe(isReachable?: () => boolean) {
  const behavior = createRemoteBehavior(isReachable);
  const probedHandles: string[] = [];
  let status = 204;

  return {
    ...behavior,
    getProbedHandles: () => probedHandles,
    setStatus: (nextStatus: number) => void (status = nextStatus),

    async requestStatus(networkHandle: string, signal: AbortSignal) {
      probedHandles.push(networkHandle);
      await behavior.simulateRequest(signal);
      return status;
    },
  };
}
