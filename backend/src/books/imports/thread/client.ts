import { Overrun, createThread } from '../../../common/thread';
import { UnreadableFile } from '../cells/table';
import type { PlanRequest } from '../planning/plan';
import type { Call, FromThread, Host, Planned } from './messages';

/** A file within the limits needs well under this. */
const HEAP_MEGABYTES = 320;
const LARGE_FILE_BYTES = 256 * 1024;

const onThread = createThread<PlanRequest, Exclude<FromThread, Call>, Call>(
  new URL('./import-thread.mjs', import.meta.url),
  HEAP_MEGABYTES,
);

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

export async function planOnThread(request: PlanRequest, host: Host): Promise<Planned> {
  const outcome = await onThread(request, {
    isLarge: request.bytes.length > LARGE_FILE_BYTES,
    answer: (call) => answerTo(call, host),
  }).catch((error: unknown) => {
    throw error instanceof Overrun ? new UnreadableFile('tooHeavy') : error;
  });
  if ('fault' in outcome) throw new UnreadableFile(outcome.fault);
  return outcome.planned;
}
