// A closed page can't run, so in a browser the task runs on a timer while the page is open.
import { MINUTE } from '../utils/time';

let task;
let timer;

export function defineBackgroundTask(run) {
  task = run;
}

export async function scheduleBackgroundTask(minutes) {
  clearInterval(timer);
  if (minutes > 0) timer = setInterval(task, minutes * MINUTE);
}
