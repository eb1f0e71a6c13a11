export const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8080);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

/** Runs `main`, and reports its failure as a message without a stack trace. */
export function runScript(main: () => Promise<void>) {
  // Unlike the default handling of a signal, `exit` runs the handlers that stop child processes.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
