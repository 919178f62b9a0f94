import type { AxiosInstance } from 'axios';
import {
  createSpeedTestClient,
  type TransferBytes,
} from '../../api/speedTest/createSpeedTestClient';
import type { SpeedTestRemoteDependencies } from '../../types/speedTest';
import { throwIfAborted } from '../../utils/cancellation';
import NativeTransfers from '../specs/NativeTransfers';

/** Transfers natively, because React Native's XMLHttpRequest holds each body in memory. */
export function createSpeedTestClients(httpClient: AxiosInstance): SpeedTestRemoteDependencies {
  let lastTransferId = 0;

  const transferBytes: TransferBytes = async (url, uploadByteCount, signal) => {
    throwIfAborted(signal);
    lastTransferId += 1;
    const transferId = lastTransferId;
    const cancelTransfer = () => NativeTransfers.cancelTransfer(transferId);
    signal.addEventListener('abort', cancelTransfer);
    try {
      return await NativeTransfers.runTransfer(transferId, url, uploadByteCount);
    } finally {
      signal.removeEventListener('abort', cancelTransfer);
    }
  };

  return { speedTestClient: createSpeedTestClient(httpClient.getUri(), transferBytes) };
}
