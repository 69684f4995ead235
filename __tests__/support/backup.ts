import { parseBackup, serializeBackup } from '@/services/backup/backupFile';
import { mergeBackup, readBackup } from '@/services/backup/backupRepository';

export const createBackupText = async device =>
  (
    await serializeBackup(
      await device.run(readBackup, new Date(2027, 0, 13, 12)),
    )
  ).text;

export const restoreBackupText = async (device, text) =>
  device.run(mergeBackup, (await parseBackup(text)).backup);

/** Backs up `source` and restores the file on `target`. */
export const transferBackup = async (source, target) =>
  restoreBackupText(target, await createBackupText(source));
