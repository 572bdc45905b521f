type Screen = Pick<NodeJS.WriteStream, 'isTTY' | 'write'>;

const CLEAR_LINE = '\r\x1b[K';

/**
 * Says how far a long run is: in one line on a terminal, and in a new line now and then in a log. A short run
 * leaves no trace.
 */
export function createProgress(screen: Screen = process.stderr, now = Date.now) {
  const pauseMs = screen.isTTY ? 200 : 2000;
  const startedAt = now();
  let shownAt = startedAt;

  function write(line: string): void {
    shownAt = now();
    screen.write(screen.isTTY ? CLEAR_LINE + line : `${line}\n`);
  }

  return {
    show(what: string, done: number, total?: number): void {
      if (now() - shownAt < pauseMs) return;
      write(`${what}: ${done.toLocaleString('en')}${total ? ` of ${total.toLocaleString('en')}` : ''}`);
    },
    /** For a step that cannot count its work. */
    announce(step: string): void {
      if (screen.isTTY || now() - startedAt >= pauseMs) write(`${step}…`);
    },
    /** Call before printing anything else. */
    clear(): void {
      if (screen.isTTY) screen.write(CLEAR_LINE);
    },
  };
}

export type Progress = ReturnType<typeof createProgress>;

export const NO_PROGRESS: Progress = { show() {}, announce() {}, clear() {} };
