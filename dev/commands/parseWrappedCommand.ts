/** Extracts the command that follows a wrapper script in `argv`. */
export function parseWrappedCommand(argv: string[]): { command: string; args: string[] } {
  const [, scriptFile, command, ...args] = argv;
  if (command === undefined) {
    throw new Error(`Usage: ${scriptFile} <command> [arguments]`);
  }
  return { command, args };
}
