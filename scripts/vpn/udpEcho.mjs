/**
 * `serve <address>...` answers each datagram with the address that it came from.
 * `request <address>` sends one datagram, and prints the answer or the code of the send error.
 */
import { createSocket } from 'node:dgram';
import { isIPv6 } from 'node:net';

const PORT = 53;
const [mode, ...addresses] = process.argv.slice(2);

function serveEcho(socket, address) {
  socket.on('message', (_message, source) =>
    socket.send(source.address, source.port, source.address),
  );
  socket.bind(PORT, address);
}

function requestEcho(socket, address) {
  function printResult(result) {
    console.log(String(result));
    socket.close();
  }
  socket.once('message', printResult);
  socket.send('echo', PORT, address, error => error && printResult(error.code));
}

for (const address of addresses) {
  const socket = createSocket(isIPv6(address) ? 'udp6' : 'udp4');
  if (mode === 'serve') serveEcho(socket, address);
  else requestEcho(socket, address);
}
