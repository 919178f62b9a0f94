import type { IncomingMessage, ServerResponse } from 'node:http';

export interface Route {
  method: 'GET' | 'POST' | 'DELETE';
  /** A path that ends in a slash matches every path below it. */
  path: string;
  /** A thrown error becomes a 400 reply. */
  handleRequest(request: IncomingMessage, response: ServerResponse, url: URL): unknown;
}

export function sendJson(response: ServerResponse, body: unknown, statusCode = 200) {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Aborts when the client disconnects. */
export function getCloseSignal(response: ServerResponse): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}
