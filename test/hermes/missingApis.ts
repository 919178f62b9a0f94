/**
 * Type-checked with src/ and never run. Hermes lacks each API below, so `npm run typecheck` fails
 * here if a library's declarations add Node, DOM or newer ECMAScript types to the app's program.
 */
export type MissingApis = [
  // @ts-expect-error Node global
  typeof Buffer,
  // @ts-expect-error Node global
  typeof process,
  // @ts-expect-error Node and DOM global
  typeof TextDecoder,
  // @ts-expect-error Node and DOM global
  typeof structuredClone,
  // @ts-expect-error Node and DOM global
  typeof crypto,
  // @ts-expect-error absent from React Native's AbortSignal
  typeof AbortSignal.timeout,
  // @ts-expect-error ES2021 Intl
  typeof Intl.ListFormat,
  // @ts-expect-error ES2022 Intl
  typeof Intl.Segmenter,
  // @ts-expect-error ES2023
  typeof Array.prototype.toSorted,
  // @ts-expect-error ES2024
  typeof Object.groupBy,
  // @ts-expect-error ESNext
  typeof Array.fromAsync,
];
