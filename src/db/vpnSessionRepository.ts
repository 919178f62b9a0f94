import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { VpnSession } from '../types/vpn';
import { buildInserts } from './statements';

const MAX_SESSION_COUNT = 200;
const NEWEST_FIRST = 'ORDER BY requestedAt DESC, rowid DESC';
const IS_ENDED = "state IN ('disconnected', 'error')";

export type VpnSessionRepository = ReturnType<typeof createVpnSessionRepository>;

export function createVpnSessionRepository(database: Database, changes: Changes) {
  const selectSessions = (condition: string) =>
    database.query<VpnSession>(`SELECT * FROM vpnSessions WHERE ${condition} ${NEWEST_FIRST}`);

  return {
    listEndedSessions: () => selectSessions(IS_ENDED),
    listOpenSessions: () => selectSessions(`NOT ${IS_ENDED}`),

    async saveSession(session: VpnSession) {
      await database.execute([
        ...buildInserts('vpnSessions', [session], 'REPLACE'),
        {
          sql: `DELETE FROM vpnSessions WHERE ${IS_ENDED}
            AND id NOT IN (SELECT id FROM vpnSessions ${NEWEST_FIRST} LIMIT ?)`,
          parameters: [MAX_SESSION_COUNT],
        },
      ]);
      changes.emit('vpnSessions');
    },

    async deleteEndedSessions() {
      await database.execute([{ sql: `DELETE FROM vpnSessions WHERE ${IS_ENDED}` }]);
      changes.emit('vpnSessions');
    },
  };
}
