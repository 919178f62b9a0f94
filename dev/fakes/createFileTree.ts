import type { Clock } from '../../src/types/clock';
import type { Bytes } from '../../src/types/crypto';
import type { FileEntry } from '../../src/types/fileSystem';
import { createEmitter } from '../../src/utils/createEmitter';
import { getParentPath, isInsideDirectory } from '../../src/utils/paths';
import { convertContentToBytes, type Content } from './content';
import type { PhoneState } from './createPhoneState';

export type FileNode = { modifiedAtMs: number } & (
  | { kind: 'file'; content: Bytes; sizeBytes: number }
  | { kind: 'directory'; childPaths: Set<string> }
  | { kind: 'other'; linkTarget: string }
);

export interface FileTreeEvent {
  type: 'written' | 'renamed' | 'removed';
  path: string;
}

export function createFileError(code: string, path: string): Error {
  return Object.assign(new Error(`${code}: path=${path}`), { code });
}

/** An in-memory disk with no permission checks: what tests, the preview and other fakes manipulate. */
export function createFileTree(phoneState: PhoneState, clock: Clock) {
  const root: FileNode = { kind: 'directory', childPaths: new Set(), modifiedAtMs: 0 };
  const { nodes } = phoneState.defineSection('files', {
    nodes: new Map<string, FileNode>([['', root]]),
  });
  const events = createEmitter<FileTreeEvent>();
  const getNowMs = () => clock.getNow().getTime();

  function attachNode(path: string, node: FileNode) {
    const parent = createDirectory(getParentPath(path));
    if (!parent.childPaths.has(path))
      parent.modifiedAtMs = Math.max(parent.modifiedAtMs, node.modifiedAtMs);
    parent.childPaths.add(path);
    nodes.set(path, node);
  }

  function detachNode(path: string) {
    const parent = createDirectory(getParentPath(path));
    parent.childPaths.delete(path);
    parent.modifiedAtMs = getNowMs();
    nodes.delete(path);
  }

  /** Creates missing parents too. */
  function createDirectory(path: string, modifiedAtMs = getNowMs()) {
    const node = nodes.get(path) ?? {
      kind: 'directory',
      childPaths: new Set<string>(),
      modifiedAtMs,
    };
    if (node.kind !== 'directory') throw createFileError('ENOTDIR', path);
    if (!nodes.has(path)) attachNode(path, node);
    return node;
  }

  /** Removes a file, a link or a whole tree. */
  function removePath(path: string) {
    const node = nodes.get(path);
    if (!node) return;
    if (node.kind === 'directory') [...node.childPaths].forEach(removePath);
    detachNode(path);
    events.emit({ type: 'removed', path });
  }

  function findEntry(path: string): FileEntry | null {
    const node = nodes.get(path);
    if (!node) return null;
    return {
      path,
      kind: node.kind,
      sizeBytes: node.kind === 'file' ? node.sizeBytes : 0,
      modifiedAtMs: node.modifiedAtMs,
    };
  }

  return {
    createDirectory,
    removePath,
    findEntry,
    hasPath: (path: string) => nodes.has(path),
    subscribe: events.subscribe,

    /** `sizeBytes` lets a small `content` stand for a large file. */
    writeFile(
      path: string,
      content: Content,
      options: Partial<Pick<FileEntry, 'sizeBytes' | 'modifiedAtMs'>> = {},
    ) {
      if (nodes.get(path)?.kind === 'directory') throw createFileError('EISDIR', path);
      const bytes = convertContentToBytes(content);
      // A rewrite always changes the time, even while the clock is frozen.
      const nextModifiedAtMs = Math.max(getNowMs(), (nodes.get(path)?.modifiedAtMs ?? 0) + 1);
      const { sizeBytes = bytes.length, modifiedAtMs = nextModifiedAtMs } = options;
      attachNode(path, { kind: 'file', content: bytes, sizeBytes, modifiedAtMs });
      events.emit({ type: 'written', path });
    },

    readFile(path: string): Bytes {
      const node = nodes.get(path);
      if (node?.kind !== 'file') throw createFileError(node ? 'EISDIR' : 'ENOENT', path);
      return node.content;
    },

    createLink(path: string, linkTarget: string) {
      attachNode(path, { kind: 'other', linkTarget, modifiedAtMs: getNowMs() });
    },

    /** Replaces `newPath` and keeps the modification time, as rename(2) does. */
    renameFile(path: string, newPath: string) {
      const node = nodes.get(path);
      if (node?.kind !== 'file') throw createFileError('ENOENT', path);
      detachNode(path);
      attachNode(newPath, node);
      events.emit({ type: 'renamed', path: newPath });
    },

    listChildren(path: string): FileEntry[] {
      const node = nodes.get(path);
      if (node?.kind !== 'directory') throw createFileError('ENOENT', path);
      return [...node.childPaths].flatMap(childPath => findEntry(childPath) ?? []);
    },

    /** Lists the regular files at any depth. */
    listFiles(directoryPath: string): FileEntry[] {
      return [...nodes.keys()]
        .filter(path => isInsideDirectory(path, directoryPath))
        .flatMap(path => findEntry(path) ?? [])
        .filter(entry => entry.kind === 'file');
    },
  };
}
