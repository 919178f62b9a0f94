import { buildSessions } from '../../../src/services/insights/buildSessions';
import { getUnionDurationMs } from '../../../src/services/insights/timeRanges';
import type { UsageEvent } from '../../../src/types/insights';
import { SECOND_MS } from '../../../src/utils/units';

const NOW_MS = 1000 * SECOND_MS;

/** Parses events of one app in the form `type@seconds` or `type@seconds@className`. */
function parseEvents(script: string): UsageEvent[] {
  return script.split(' ').map(token => {
    const [type, seconds, className = 'Main'] = token.split('@');
    return {
      type,
      timestampMs: Number(seconds) * SECOND_MS,
      packageName: 'com.example.clips',
      className,
    } as UsageEvent;
  });
}

it.each([
  ['pairs a resume with its pause', 'resumed@0 paused@60 stopped@61', 60],
  ['ends an open session now', 'resumed@900', 100],
  ['closes a session at screen-off', 'resumed@0 screenOff@60 paused@65', 60],
  ['closes a session at shutdown', 'resumed@0 shutdown@60 startup@500', 60],
  ['drops a session that is open at startup', 'resumed@0 startup@500', 0],
  ['counts again after a startup', 'shutdown@0 startup@100 resumed@200 paused@260', 60],
  ['closes a session at a stop with no pause', 'resumed@0 stopped@60', 60],
  ['ignores an unmatched pause', 'paused@100 resumed@200 paused@260', 60],
  ['ignores a repeated pause', 'resumed@0 paused@60 paused@300', 60],
  ['ignores a repeated resume', 'resumed@0 resumed@30 paused@60', 60],
  ['orders events that arrive swapped', 'paused@60 resumed@0', 60],
  [
    'ends a resume that is swapped with its own pause at the stop',
    'paused@100 resumed@101 stopped@102',
    1,
  ],
  [
    'keeps a session whose resume is swapped with the previous pause',
    'resumed@0 resumed@59 paused@60 stopped@61 paused@120',
    120,
  ],
  [
    'counts overlapping Activities once',
    'resumed@0@List resumed@50@Detail paused@60@List paused@120@Detail',
    120,
  ],
  [
    'keeps a second instance open when the first one stops',
    'resumed@0 paused@60 resumed@60 stopped@61 paused@120',
    120,
  ],
  ['counts nothing while the screen is off', 'screenOff@0 resumed@100', 0],
  ['counts an early resume from screen-on', 'screenOff@0 resumed@100 screenOn@200 paused@260', 60],
  ['takes an unlock for a missing screen-on', 'screenOff@0 unlock@100 resumed@100 paused@160', 60],
])('%s', (_name, script, expectedSeconds) => {
  const sessions = buildSessions(parseEvents(script), NOW_MS);

  expect(getUnionDurationMs(sessions)).toBe(expectedSeconds * SECOND_MS);
});
