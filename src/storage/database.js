import { createEventEmitter } from "./eventEmitter";

const ignoreError = () => {};

/**
 * Serializes all access to one expo-sqlite connection. The library's own
 * transactions do not: when two overlap, the second one's rollback aborts the first.
 */
export const createDatabase = (connection) => {
  const commits = createEventEmitter();
  let queueTail = Promise.resolve();

  const enqueueTask = (task) => {
    const taskPromise = queueTail.then(task);
    queueTail = taskPromise.catch(ignoreError);
    return taskPromise;
  };

  /** Runs `task(connection)` after every earlier task has settled. */
  const runQuery = (task) => enqueueTask(() => task(connection));

  /**
   * Runs `task({ connection, onCommit })` atomically. Callbacks given to
   * `onCommit` run after a successful commit and before the next task.
   */
  const runTransaction = (task) =>
    enqueueTask(async () => {
      const commitCallbacks = [];
      const onCommit = (callback) => commitCallbacks.push(callback);
      let taskResult;
      await connection.withTransactionAsync(async () => {
        taskResult = await task({ connection, onCommit });
      });
      commitCallbacks.forEach((callback) => callback());
      commits.emit();
      return taskResult;
    });

  /**
   * Like `runTransaction`, then empties the write-ahead log, which would
   * otherwise keep copies of the deleted rows despite `secure_delete`.
   */
  const runDeletion = async (task) => {
    const taskResult = await runTransaction(task);
    // The deletion is committed; a failed checkpoint must not report it as failed.
    await runQuery(() =>
      connection.execAsync("PRAGMA wal_checkpoint(TRUNCATE)"),
    ).catch(ignoreError);
    return taskResult;
  };

  return {
    runQuery,
    runTransaction,
    runDeletion,
    subscribeToCommits: commits.subscribe,
  };
};
