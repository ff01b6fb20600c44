import { createInterface } from "node:readline";

/** Reads a password from a hidden prompt with confirmation, or from the first line of piped standard input. */
export async function readPassword(): Promise<string> {
  const isTerminal = process.stdin.isTTY === true;
  // Without an output stream, readline does not echo the typed characters.
  const reader = createInterface({ input: process.stdin, terminal: isTerminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function readLine(): Promise<string> {
    return (await lines.next()).value ?? "";
  }

  async function promptLine(prompt: string): Promise<string> {
    process.stderr.write(prompt);
    const line = await readLine();
    process.stderr.write("\n");
    return line;
  }

  try {
    if (!isTerminal) {
      return await readLine();
    }
    const password = await promptLine("Password: ");
    if (password !== "" && password !== (await promptLine("Repeat the password: "))) {
      throw new Error("The two passwords differ");
    }
    return password;
  } finally {
    reader.close();
  }
}
