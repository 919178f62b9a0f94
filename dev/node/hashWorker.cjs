// Plain JavaScript, because a worker thread does not inherit the TypeScript loader.
const { createHash } = require('node:crypto');
const { closeSync, openSync, readSync } = require('node:fs');
const { parentPort } = require('node:worker_threads');

const buffer = Buffer.allocUnsafe(512 * 1024);

function hashFile(path) {
  const hash = createHash('sha256');
  const descriptor = openSync(path, 'r');
  try {
    let byteCount;
    while ((byteCount = readSync(descriptor, buffer)) > 0)
      hash.update(buffer.subarray(0, byteCount));
  } finally {
    closeSync(descriptor);
  }
  return hash.digest('hex');
}

parentPort.on('message', path => {
  try {
    parentPort.postMessage({ sha256: hashFile(path) });
  } catch (error) {
    parentPort.postMessage({ error });
  }
});
