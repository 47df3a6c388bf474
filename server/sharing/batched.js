import { setImmediate } from "node:timers/promises";

/**
 * Turns `work(inputs)` into a function of one input. Inputs that arrive while a batch runs share the next one, up to
 * `limit` by `weigh`. `work` may give an array with a result for each input.
 */
export function batched(work, { limit, weigh = () => 1 }) {
  const queue = [];
  let running = false;

  function takeBatch() {
    let weight = 0;
    const over = queue.findIndex(({ input }) => (weight += weigh(input)) > limit);
    return queue.splice(0, over < 0 ? queue.length : Math.max(over, 1));
  }

  async function drain() {
    running = true;
    while (queue.length > 0) {
      // SQLite answers without yielding, so other requests get to join only here.
      await setImmediate();
      const batch = takeBatch();
      await work(batch.map(({ input }) => input)).then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results?.[index])),
        (error) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    running = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!running) drain();
    });
}
