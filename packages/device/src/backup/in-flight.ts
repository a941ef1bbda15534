/**
 * Repeats `step`, `lanes` at once, until it finds nothing left to do. After a failure it starts no
 * more, and waits for those under way, so that none is still writing when the caller moves on.
 */
export async function keepInFlight(lanes: number, step: () => Promise<boolean>): Promise<void> {
  const failures: unknown[] = [];
  const lane = async (): Promise<void> => {
    try {
      while (failures.length === 0 && (await step()));
    } catch (error) {
      failures.push(error);
    }
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  if (failures.length > 0) throw failures[0];
}
