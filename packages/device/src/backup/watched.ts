import equal from 'fast-deep-equal';

/** State that screens follow. It stays the same object until it changes, as React needs. */
export class Watched<State extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  readonly get = (): State => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected show(news: Partial<State>): void {
    const state = { ...this.state, ...news };
    if (equal(state, this.state)) return;
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
