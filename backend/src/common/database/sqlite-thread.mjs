// A read-only connection on its own thread. It answers queries one at a time, in order.
import { parentPort, workerData } from 'node:worker_threads';
import { connectSqlite } from './sqlite-connection.mjs';

const connection = connectSqlite(workerData, { readonly: true });

parentPort?.on('message', (query) => {
  if (query === 'close') {
    connection.close();
    return parentPort?.close();
  }
  try {
    parentPort?.postMessage({ result: connection.run(query.sql, query.parameters) });
  } catch (error) {
    parentPort?.postMessage({
      failure: String(error),
      code: error instanceof Error && 'code' in error ? error.code : undefined,
    });
  }
});
