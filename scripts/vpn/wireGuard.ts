import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { VpnKeyPair } from '../../src/types/vpn';
import { runProgram, type NetworkNamespace } from './networkNamespaces';

const POLL_INTERVAL_MS = 50;

export async function waitUntil(isReady: () => boolean) {
  while (!isReady()) await setTimeout(POLL_INTERVAL_MS);
}

export function generateKeyPair(): VpnKeyPair {
  const privateKey = runProgram(['wg', 'genkey']);
  return { privateKey, publicKey: runProgram(['wg', 'pubkey'], privateKey) };
}

function readValues(configuration: string, key: string): string[] {
  return new RegExp(`^${key} = (.+)$`, 'm').exec(configuration)?.[1]?.split(', ') ?? [];
}

/**
 * Runs a wg-quick `configuration` on wireguard-go, as Android's GoBackend does.
 * `wg-quick up` is not used: it prefers the kernel module, and rewrites the host's resolv.conf.
 */
export async function startInterface(namespace: NetworkNamespace, configuration: string) {
  const { name } = namespace;
  namespace.spawnProgram(['wireguard-go', '--foreground', name]);
  await waitUntil(() => existsSync(`/var/run/wireguard/${name}.sock`));

  const directory = mkdtempSync(path.join(tmpdir(), 'quillon-vpn-'));
  try {
    const configurationPath = path.join(directory, `${name}.conf`);
    writeFileSync(configurationPath, configuration, { mode: 0o600 });
    writeFileSync(configurationPath, runProgram(['wg-quick', 'strip', configurationPath]));
    namespace.runProgram(['wg', 'setconf', name, configurationPath]);
  } finally {
    rmSync(directory, { recursive: true });
  }

  for (const mtu of readValues(configuration, 'MTU'))
    namespace.runIp(`link set ${name} mtu ${mtu}`);
  for (const address of readValues(configuration, 'Address'))
    namespace.runIp(`address add ${address} dev ${name}`);
  namespace.runIp(`link set ${name} up`);
  for (const route of readValues(configuration, 'AllowedIPs'))
    namespace.runIp(`route add ${route} dev ${name}`);
}
