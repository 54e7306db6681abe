import { parseArgs } from 'node:util';
import { SetupError } from '../lib/settings';

/** Parses `--name value` options. A value can start with a dash, as a southern latitude does. */
export function parseOptions(
  args: string[],
  optionNames: string[],
): { values: Record<string, string | undefined>; positionals: string[] } {
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: 'string' as const }]),
  );
  // Strict mode refuses `--lat -8.5` as ambiguous.
  const { values, positionals } = parseArgs({ args, options, strict: false });
  for (const [name, value] of Object.entries(values)) {
    if (!optionNames.includes(name)) throw new SetupError(`Unknown option --${name}.`);
    if (typeof value !== 'string' || value.startsWith('--'))
      throw new SetupError(`--${name} needs a value.`);
  }
  return { values: values as Record<string, string>, positionals };
}
