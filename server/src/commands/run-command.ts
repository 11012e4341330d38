import { ConfigurationError } from '../config/parse-environment.js';

/** Runs an entry point. A failure exits with code 1; a `ConfigurationError` is printed as one line. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    // Connections opened before the failure would keep the process alive.
    process.exit(1);
  }
}
