import { SetupError } from './settings';

/** Runs the main function of a command and exits with status 1 if it fails. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
