import { string } from 'yup';
import type { Secret } from '../../types/appLock';

const MIN_SECRET_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const PATTERN_DOTS = [...'123456789'];
export const PATTERN_COLUMN_COUNT = 3;

const SECRET_SCHEMAS = {
  pin: string().required().min(MIN_SECRET_LENGTH).max(MAX_PIN_LENGTH).matches(/^\d+$/),
  pattern: string()
    .required()
    .min(MIN_SECRET_LENGTH)
    .matches(/^[1-9]+$/)
    .test('hasUniqueDots', value => new Set(value).size === value.length),
};

export function isValidSecret({ secretType, value }: Secret): boolean {
  return SECRET_SCHEMAS[secretType].isValidSync(value);
}

export function getDotPosition(dot: string) {
  const index = PATTERN_DOTS.indexOf(dot);
  return { row: Math.floor(index / PATTERN_COLUMN_COUNT), column: index % PATTERN_COLUMN_COUNT };
}

function findDotBetween(firstDot: string, secondDot: string): string | undefined {
  const first = getDotPosition(firstDot);
  const second = getDotPosition(secondDot);
  return PATTERN_DOTS.find(dot => {
    const { row, column } = getDotPosition(dot);
    return 2 * row === first.row + second.row && 2 * column === first.column + second.column;
  });
}

/** Also adds a dot that the line crosses, so a fast drag, a slow drag and taps give one pattern. */
export function appendDot(pattern: string, dot: string): string {
  if (pattern.includes(dot)) return pattern;
  const lastDot = pattern.at(-1);
  const crossedDot = lastDot && findDotBetween(lastDot, dot);
  return crossedDot && !pattern.includes(crossedDot) ? pattern + crossedDot + dot : pattern + dot;
}
