/** Runs an entry point. On failure, prints the error's message without a stack and exits with 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error.message || error);
    process.exit(1);
  }
}
