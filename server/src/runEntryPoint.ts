import { ConfigError } from './config.ts';

/** Runs a process's main function, and reports a ConfigError as one message without a stack. */
export async function runEntryPoint(runMain: () => Promise<unknown>): Promise<void> {
  try {
    await runMain();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}

export function stopOnSignal(stopProcess: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stopProcess().then(() => process.exit(0));
    });
  }
}
