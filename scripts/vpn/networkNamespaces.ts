import { execFileSync, spawn, type ChildProcess } from 'node:child_process';

const COMMAND_TIMEOUT_MS = 20_000;

/** Reserved for documentation, like every public address in this test. */
export const SERVER_LINK_ADDRESS = '192.0.2.1';
const CLIENT_LINK_ADDRESS = '192.0.2.2';

/** Returns the standard output, and throws if the program fails. */
export function runProgram([program = '', ...args]: string[], input?: string): string {
  return execFileSync(program, args, {
    input,
    encoding: 'utf8',
    timeout: COMMAND_TIMEOUT_MS,
  }).trim();
}

export type NetworkNamespace = ReturnType<typeof createNamespace>;

/** The namespace and its processes are removed when this process exits. */
function createNamespace(role: string) {
  // Also the name of its WireGuard interface, so at most 15 characters.
  const name = `q${role}${process.pid}`;
  const children: ChildProcess[] = [];
  runProgram(['ip', 'netns', 'add', name]);
  process.once('exit', () => {
    for (const child of children) child.kill();
    runProgram(['ip', 'netns', 'delete', name]);
  });

  return {
    name,
    runIp: (command: string) => runProgram(['ip', '-netns', name, ...command.split(' ')]),
    runProgram: (args: string[]) => runProgram(['ip', 'netns', 'exec', name, ...args]),

    spawnProgram(args: string[]) {
      const child = spawn('ip', ['netns', 'exec', name, ...args], { stdio: 'ignore' });
      child.unref();
      children.push(child);
    },
  };
}

/** Two namespaces that share one veth link. Neither has a route to anywhere else. */
export function createLinkedNamespaces() {
  const client = createNamespace('client');
  const server = createNamespace('server');
  client.runIp(`link add veth0 type veth peer name veth0 netns ${server.name}`);
  client.runIp(`address add ${CLIENT_LINK_ADDRESS}/30 dev veth0`);
  server.runIp(`address add ${SERVER_LINK_ADDRESS}/30 dev veth0`);
  for (const namespace of [client, server]) {
    namespace.runIp('link set lo up');
    namespace.runIp('link set veth0 up');
  }
  return { client, server };
}
