export interface SpeedTest {
  id: string;
  downMbps: number;
  upMbps: number;
  pingMs: number;
  network: 'wifi' | 'cellular';
  testedAt: string;
}

export interface TransferProgress {
  /** The elapsed part of the phase, from 0 to 1. */
  fraction: number;
  currentMbps: number;
}

export type SpeedTestProgress =
  | { phase: 'ping' }
  | ({ phase: 'download'; pingMs: number } & TransferProgress)
  | ({ phase: 'upload'; pingMs: number; downMbps: number } & TransferProgress);

export type SpeedTestFailure = 'offline' | 'networkChanged' | 'timeout' | 'requestFailed';

export type SpeedTestActivity =
  | { state: 'idle' }
  | { state: 'running'; progress: SpeedTestProgress }
  | { state: 'done'; speedTest: SpeedTest }
  | { state: 'failed'; failure: SpeedTestFailure };

/** Each call is one request. It resolves only when every byte has reached the other end. */
export interface SpeedTestClient {
  sendPing(signal: AbortSignal): Promise<void>;
  downloadBytes(byteCount: number, signal: AbortSignal): Promise<void>;
  uploadBytes(byteCount: number, signal: AbortSignal): Promise<void>;
}

export interface SpeedTestRemoteDependencies {
  speedTestClient: SpeedTestClient;
}
