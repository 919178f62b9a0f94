import path from 'node:path';

/** Resolves a path argument against the directory in which the user ran npm. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Runs a command's `main`. A failure prints its message, with no stack trace, and exits with 1. */
export function runCommand(main: () => Promise<void>) {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
