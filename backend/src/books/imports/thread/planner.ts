// The thread that reads files, one at a time. Each message is a request, or the answer to its last call.
import { LANGUAGE_NAMES, loadCatalogue } from '@fundbook/shared';
import { on } from 'node:events';
import { parentPort, type MessagePort } from 'node:worker_threads';
import { UnreadableFile } from '../cells/table';
import { planImport, type PlanRequest } from '../planning/plan';
import type { FileRow } from '../reading/file-row';
import type { Call, FromThread, Host } from './messages';

/** A page is written in one transaction, so this bounds how long other funds wait. A line item weighs as a row. */
const ROWS_PER_PAGE = 200;

function* pagesOf(rows: FileRow[]): Generator<FileRow[]> {
  let [start, weight] = [0, 0];
  for (const [index, { entry }] of rows.entries()) {
    weight += (entry?.lineItems?.length ?? 1) + (entry?.shares?.length ?? 0);
    if (weight < ROWS_PER_PAGE && index < rows.length - 1) continue;
    yield rows.slice(start, index + 1);
    [start, weight] = [index + 1, 0];
  }
}

async function answer(request: PlanRequest, host: Host): Promise<FromThread> {
  try {
    const { rows, ...planned } = await planImport(request, host);
    for (const page of pagesOf(rows))
      await host.store({
        data: JSON.stringify(page),
        statuses: [...new Set(page.map(({ status }) => status))].join(),
      });
    return { planned };
  } catch (error) {
    if (error instanceof UnreadableFile) return { fault: error.fault };
    throw error;
  }
}

async function serve(port: MessagePort): Promise<never> {
  const messages = on(port, 'message');
  const next = async () => (await messages.next()).value[0];
  function ask(call: Call) {
    port.postMessage(call);
    return next();
  }
  const host: Host = {
    lessons: (argument) => ask({ call: 'lessons', argument }),
    entries: (argument) => ask({ call: 'entries', argument }),
    habits: () => ask({ call: 'habits', argument: undefined }),
    store: (argument) => ask({ call: 'store', argument }),
  };
  await Promise.all([...LANGUAGE_NAMES.keys()].map(loadCatalogue));
  for (;;) port.postMessage(await answer(await next(), host));
}

if (parentPort) void serve(parentPort);
