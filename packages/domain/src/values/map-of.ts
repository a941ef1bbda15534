/** A map that makes a key's value the first time that it is asked for. */
export class MapOf<Key, Value> {
  readonly made = new Map<Key, Value>();

  constructor(private readonly make: (key: Key) => Value) {}

  at(key: Key): Value {
    let value = this.made.get(key);
    if (value === undefined) this.made.set(key, (value = this.make(key)));
    return value;
  }
}
