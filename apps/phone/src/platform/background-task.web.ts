/** A page gets no time once it is closed, so its last chance is when it goes out of sight. */
export function runInBackground(_name: string, work: () => Promise<boolean>): void {
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) void work();
  });
}
