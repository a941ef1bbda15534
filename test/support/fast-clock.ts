/** Three minutes pass in each second, and every process that shares `startedAt` agrees on them. */
export const fastClock = (startedAt: number) => () => startedAt + (Date.now() - startedAt) * 180;
