import { parseDocument } from 'yaml';
import { MalformedFeedError, type FeedFile } from './feed';

function findErrorOffset(text: string, message: string): number {
  const position = /at position (\d+)/.exec(message)?.[1];
  if (position) return Number(position);
  // V8 gives no position for an unexpected token. JSON is a subset of YAML, whose parser does.
  return parseDocument(text, { schema: 'json' }).errors[0]?.pos[0] ?? text.length;
}

/** Parses JSON in which whole lines may be `#` comments. */
export function parseJson(file: FeedFile): unknown {
  const text = file.text.replace(/^[ \t]*#.*/gm, '').trimEnd();
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    const lineNumber = text.slice(0, findErrorOffset(text, message)).split('\n').length;
    throw new MalformedFeedError(file, lineNumber, message.replace(/\s+/g, ' '));
  }
}
