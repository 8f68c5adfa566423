/** The lines of an error's stack that name code. */
export function framesOf(error: unknown): string[] {
  if (!(error instanceof Error) || !error.stack) return [];
  const { stack, message } = error;
  const belowMessage = stack.slice(stack.indexOf(message) + message.length);
  return belowMessage.split("\n").filter((line) => line.startsWith("    at "));
}
