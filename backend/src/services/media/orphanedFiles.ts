/** Deletes the media files that have no row, because it was deleted or never committed. */
import { isAnyOf } from '../../db/expressions.js';
import type { StoredFile } from '../../integrations/mediaStore.js';
import type { Dependencies } from '../context.js';
import { runTransaction } from '../transaction.js';
import { lockMediaKey } from './lockMediaKey.js';

async function filterOrphanedFiles(
  { db }: Dependencies,
  workspaceId: string,
  files: StoredFile[],
): Promise<StoredFile[]> {
  const keys = files.map(({ key }) => key);
  const rows = await db
    .selectFrom('media')
    .select('key')
    .where('workspaceId', '=', workspaceId)
    .where(isAnyOf('key', keys))
    .execute();
  const storedKeys = new Set(rows.map(({ key }) => key));
  return files.filter(({ key }) => !storedKeys.has(key));
}

export async function deleteOrphanedFiles(
  dependencies: Dependencies,
  workspaceId: string,
  cutoffTime: Date,
): Promise<void> {
  const { mediaStore } = dependencies;
  for await (const files of mediaStore.listFiles(workspaceId)) {
    for (const file of await filterOrphanedFiles(dependencies, workspaceId, files)) {
      await runTransaction(dependencies, async (transaction) => {
        await lockMediaKey(transaction.db, file.key);
        const [orphanedFile] = await filterOrphanedFiles(transaction, workspaceId, [file]);
        if (orphanedFile) await mediaStore.deleteFileOlderThan(orphanedFile, cutoffTime);
      });
    }
  }
}

export async function deleteOrphanedWorkspaceDirectories({
  db,
  mediaStore,
}: Dependencies): Promise<void> {
  for (const { id } of await db.selectFrom('deletedWorkspaces').select('id').execute()) {
    await mediaStore.deleteWorkspaceFiles(id);
    await db.deleteFrom('deletedWorkspaces').where('id', '=', id).execute();
  }
}
