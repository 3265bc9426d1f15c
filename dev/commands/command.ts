/** Runs a command's body. A failure prints its message alone and exits with 1. */
export function command(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
