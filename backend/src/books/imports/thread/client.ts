import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { UnreadableFile } from '../cells/table';
import type { PlanRequest } from '../planning/plan';
import type { Call, FromThread, Host, Planned } from './messages';

/** A file within the limits needs well under either. */
const HEAP_MEGABYTES = 320;
const LONGEST_MS = 90_000;
/** Long enough to answer a preview's questions without starting it again. */
const IDLE_MS = 30_000;
/** After a file this large the thread ends at once, which gives its memory back. */
const LARGE_FILE_BYTES = 256 * 1024;

let thread: Worker | undefined;
let idle: NodeJS.Timeout | undefined;
let lastInLine: Promise<unknown> = Promise.resolve();

function endThread(): void {
  // It may still fail on its way out, and an error that nobody hears would end the server.
  void thread?.on('error', () => {}).terminate();
  thread = undefined;
}

function answerTo(message: Call, host: Host): Promise<unknown> {
  switch (message.call) {
    case 'lessons':
      return host.lessons(message.argument);
    case 'entries':
      return host.entries(message.argument);
    case 'habits':
      return host.habits();
    case 'store':
      return host.store(message.argument);
  }
}

async function converse(
  worker: Worker,
  request: PlanRequest,
  host: Host,
): Promise<Exclude<FromThread, Call>> {
  worker.postMessage(request);
  for await (const [sent] of on(worker, 'message', { signal: AbortSignal.timeout(LONGEST_MS) })) {
    const message: FromThread = sent;
    if (!('call' in message)) return message;
    worker.postMessage(await answerTo(message, host));
  }
  throw new Error('The import thread ended');
}

const isOverrun = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(String(error.code));

async function planNow(request: PlanRequest, host: Host): Promise<Planned> {
  clearTimeout(idle);
  thread ??= new Worker(new URL('./import-thread.mjs', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES, maxYoungGenerationSizeMb: 6 },
  });
  thread.ref();
  const outcome = await converse(thread, request, host).catch((error: unknown) => {
    endThread();
    throw isOverrun(error) ? new UnreadableFile('tooHeavy') : error;
  });
  thread.unref();
  if (request.bytes.length > LARGE_FILE_BYTES) endThread();
  else idle = setTimeout(endThread, IDLE_MS).unref();
  if ('fault' in outcome) throw new UnreadableFile(outcome.fault);
  return outcome.planned;
}

/** Plans off the main thread, and one file at a time, so that memory holds one file's rows at most. */
export function planOnThread(request: PlanRequest, host: Host): Promise<Planned> {
  const turn = lastInLine.then(() => planNow(request, host));
  lastInLine = turn.catch(() => {});
  return turn;
}
