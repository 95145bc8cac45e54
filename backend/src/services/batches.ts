/** Runs a job's work in bounded batches. */
import type { Dependencies } from './context.js';
import { runTransaction, type TransactionHooks } from './transaction.js';

/** Calls `processBatch`, each time in a new transaction, until it returns less than `batchSize`. */
export async function runBatches(
  dependencies: Dependencies,
  batchSize: number,
  processBatch: (transaction: Dependencies & TransactionHooks) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runTransaction(dependencies, processBatch);
  } while (rowCount === batchSize);
}
