import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

const LONGEST_MS = 90_000;
/** Long enough for someone's next step, without starting the thread again. */
const IDLE_MS = 30_000;

/** The work needed more time or memory than its thread has. */
export class Overrun extends Error {}

const isOverrun = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(String(error.code));

interface Work<Call> {
  /** The thread ends after it, which gives its memory back. */
  isLarge: boolean;
  /** Answers each message that has a `call`. Any other message is the outcome. */
  answer?(call: Call): Promise<unknown>;
}

/** Answers the function that has a thread work on a file: one at a time, so that memory holds one at most. */
export function createThread<Request, Outcome, Call = never>(script: URL, heapMegabytes: number) {
  let thread: Worker | undefined;
  let idle: NodeJS.Timeout | undefined;
  let lastInLine: Promise<unknown> = Promise.resolve();

  function end(): void {
    // It may still fail on its way out, and an error that nobody hears would end the server.
    void thread?.on('error', () => {}).terminate();
    thread = undefined;
  }

  async function converse(worker: Worker, request: Request, { answer }: Work<Call>): Promise<Outcome> {
    worker.postMessage(request);
    for await (const [message] of on(worker, 'message', { signal: AbortSignal.timeout(LONGEST_MS) })) {
      if (!('call' in message)) return message;
      worker.postMessage(await answer?.(message));
    }
    throw new Error('The thread ended');
  }

  async function workNow(request: Request, work: Work<Call>): Promise<Outcome> {
    clearTimeout(idle);
    thread ??= new Worker(script, {
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: heapMegabytes, maxYoungGenerationSizeMb: 6 },
    });
    thread.ref();
    const outcome = await converse(thread, request, work).catch((cause: unknown) => {
      end();
      throw isOverrun(cause) ? new Overrun('The thread was stopped', { cause }) : cause;
    });
    thread.unref();
    if (work.isLarge) end();
    else idle = setTimeout(end, IDLE_MS).unref();
    return outcome;
  }

  return (request: Request, work: Work<Call>): Promise<Outcome> => {
    const turn = lastInLine.then(() => workNow(request, work));
    lastInLine = turn.then(
      () => {},
      () => {},
    );
    return turn;
  };
}
