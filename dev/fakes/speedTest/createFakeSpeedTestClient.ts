import type { SpeedTestClient } from '../../../src/types/speedTest';
import { createRemoteBehavior } from '../createRemoteBehavior';
import { createThrottle } from './createThrottle';

export interface Link {
  downMbps: number;
  upMbps: number;
  pingMs: number;
}

export const LINKS = {
  cable: { downMbps: 186, upMbps: 41, pingMs: 18 },
  gigabit: { downMbps: 940, upMbps: 880, pingMs: 4 },
  mobile: { downMbps: 53, upMbps: 11, pingMs: 44 },
  congested: { downMbps: 1, upMbps: 0.4, pingMs: 180 },
} satisfies Record<string, Link>;

/** A simulated link to the speed endpoints. It takes the time of a transfer and moves no bytes. */
export function createFakeSpeedTestClient(isOnline?: () => boolean) {
  const behavior = createRemoteBehavior(isOnline);
  const downlink = createThrottle(() => link.downMbps);
  const uplink = createThrottle(() => link.upMbps);
  let link: Link = LINKS.cable;
  let server: SpeedTestClient | null = null;
  behavior.setLatency(link.pingMs);

  return {
    getMode: behavior.getMode,
    setMode: behavior.setMode,
    getLink: () => link,
    getServer: () => server,
    /** Also sends each request to a real server, behind the simulated link. */
    setServer: (nextServer: SpeedTestClient | null) => void (server = nextServer),

    setLink(nextLink: Link) {
      link = nextLink;
      behavior.setLatency(link.pingMs);
    },

    async sendPing(signal: AbortSignal) {
      await behavior.simulateRequest(signal);
      await server?.sendPing(signal);
    },

    async downloadBytes(byteCount: number, signal: AbortSignal) {
      await behavior.simulateRequest(signal);
      await Promise.all([
        downlink.passBytes(byteCount, signal),
        server?.downloadBytes(byteCount, signal),
      ]);
    },

    async uploadBytes(byteCount: number, signal: AbortSignal) {
      await behavior.simulateRequest(signal);
      await Promise.all([
        uplink.passBytes(byteCount, signal),
        server?.uploadBytes(byteCount, signal),
      ]);
    },
  };
}
