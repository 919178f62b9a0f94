import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { WifiScan } from '../types/wifi';
import { buildInserts, type Row } from './statements';

const MAX_SCAN_COUNT = 500;

export type WifiScanRepository = ReturnType<typeof createWifiScanRepository>;

/** Keeps the newest scan of each access point. All unnamed networks share one row. */
export function createWifiScanRepository(database: Database, changes: Changes) {
  /** Newest first. REPLACE assigns a new rowid, so the order ignores changes to the wall clock. */
  async function selectScans(clauses: string, parameters: string[] = []): Promise<WifiScan[]> {
    const rows = await database.query<Row<WifiScan>>(
      `SELECT * FROM wifiScans ${clauses} ORDER BY rowid DESC`,
      parameters,
    );
    return rows.map(row => ({
      ...row,
      captivePortal: row.captivePortal === 1,
      portalChecked: row.portalChecked === 1,
      gatewayFlagged: row.gatewayFlagged === 1,
      gatewayChecked: row.gatewayChecked === 1,
    }));
  }

  return {
    /** The newest scan of each network, whatever its number of access points. */
    listRecentScans: () =>
      selectScans('WHERE rowid IN (SELECT MAX(rowid) FROM wifiScans GROUP BY ssid, encryption)'),

    listScansBySsid: (ssid: string) => selectScans("WHERE ssid = ? AND ssid != ''", [ssid]),

    async findScanOfConnection(connectionKey: string): Promise<WifiScan | null> {
      const [scan] = await selectScans('WHERE connectionKey = ?', [connectionKey]);
      return scan ?? null;
    },

    async saveScan(scan: WifiScan) {
      await database.execute([
        {
          sql: "DELETE FROM wifiScans WHERE connectionKey = ? AND ssid = ''",
          parameters: [scan.connectionKey],
        },
        ...buildInserts('wifiScans', [scan], 'REPLACE'),
        {
          sql: `DELETE FROM wifiScans
            WHERE id NOT IN (SELECT id FROM wifiScans ORDER BY rowid DESC LIMIT ?)`,
          parameters: [MAX_SCAN_COUNT],
        },
      ]);
      changes.emit('wifiScans');
    },

    async deleteScansExcept(scanId: string | null) {
      await database.execute([
        { sql: 'DELETE FROM wifiScans WHERE id IS NOT ?', parameters: [scanId] },
      ]);
      changes.emit('wifiScans');
    },
  };
}
