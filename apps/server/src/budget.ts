/** Shares out something scarce, such as memory, in the order of asking. A cost above the total takes all of it. */
export type Budget = {
  /** Waits until `cost` is free, and holds it until the result is disposed of. */
  take(cost: number): Promise<Disposable>;
};

export function createBudget(total: number): Budget {
  const waiting: { share: number; start(): void }[] = [];
  let free = total;

  function startWhatFits(): void {
    for (let next = waiting[0]; next && next.share <= free; next = waiting[0]) {
      waiting.shift();
      free -= next.share;
      next.start();
    }
  }

  return {
    async take(cost) {
      const share = Math.min(cost, total);
      await new Promise<void>((start) => {
        waiting.push({ share, start });
        startWhatFits();
      });
      return {
        [Symbol.dispose]() {
          free += share;
          startWhatFits();
        },
      };
    },
  };
}

/**
 * For rare work that needs hundreds of megabytes, of which the process does one piece at a time. A piece can take a
 * minute, so nothing that phones do every day waits here, and whoever waits must hold no other budget.
 */
export const outsizeWork: Budget = createBudget(1);
