const PINO_WARN_LEVEL = 40;

/** Converts a line of the server's JSON log to readable text. */
export function formatLogLine(line: string): string {
  const { msg, method, route, reason, err } = JSON.parse(line);
  return ['Server log:', msg, method, route, reason, err?.stack].filter(Boolean).join(' ');
}

/** Prints a warning or an error. Vitest shows the output only beside a failed test. */
export function printServerProblem(line: string): void {
  if (JSON.parse(line).level >= PINO_WARN_LEVEL) console.error(formatLogLine(line));
}
