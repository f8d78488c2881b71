import type { Settings } from '../lib/types';
import type { SqlDatabase } from './sqlDatabase';
import type { SettingsRepository } from './types';

const COLUMNS = 'dailyGoal, strideM, homeLat, homeLon, units, onboarded';

type SettingsRow = Omit<Settings, 'onboarded'> & { onboarded: number };

export function createSettingsRepository(database: SqlDatabase): SettingsRepository {
  return {
    async find() {
      const [row] = await database.query<SettingsRow>(`SELECT ${COLUMNS} FROM settings`);
      return row ? { ...row, onboarded: row.onboarded === 1 } : null;
    },

    save({ dailyGoal, strideM, homeLat, homeLon, units, onboarded }) {
      return database.batch([
        [
          `INSERT OR REPLACE INTO settings (id, ${COLUMNS}) VALUES (1, ?, ?, ?, ?, ?, ?)`,
          [dailyGoal, strideM, homeLat, homeLon, units, Number(onboarded)],
        ],
      ]);
    },
  };
}
