const SLICE_MS = 10;

let sliceStartedAt = 0;
let turns = Promise.resolve();

const nextTask = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Await this between small steps of long work. Once the current slice is used up it hands the thread back to the
 * screen. The slice is shared, so twenty feeds loading side by side hold the screen no longer than one.
 */
export async function pace() {
  if (Date.now() - sliceStartedAt < SLICE_MS) return;
  turns = turns.then(async () => {
    await nextTask();
    sliceStartedAt = Date.now();
  });
  await turns;
}
