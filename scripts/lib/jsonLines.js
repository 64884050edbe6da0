import { createInterface } from 'node:readline';

/** Reads JSON lines on stdin and prints `answer(row)` for each as a JSON line, in order. */
export async function answerJsonLines(answer) {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', () => process.exit());
  const lines = createInterface({ input: process.stdin, crlfDelay: Infinity });
  for await (const line of lines) {
    if (!line.trim()) continue;
    const result = await answer(JSON.parse(line));
    process.stdout.write(`${JSON.stringify(result)}\n`);
  }
}
