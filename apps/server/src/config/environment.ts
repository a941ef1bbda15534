import type { StandardSchemaV1 } from '@standard-schema/spec';

export type Rule<Value> = StandardSchemaV1<string, Value>;

/** Reads settings and notes every fault, so that one failed start names them all. */
export class Environment {
  readonly faults: string[] = [];
  readonly #values: Record<string, string | undefined>;

  constructor(values: Record<string, string | undefined>) {
    this.#values = values;
  }

  has(name: string): boolean {
    return Boolean(this.#values[name]?.trim());
  }

  /** A rule's message says what the setting must be. It never repeats the value. */
  optional<Value>(name: string, rule: Rule<Value>): Value | undefined {
    return this.has(name) ? this.required(name, rule) : undefined;
  }

  /** The result means nothing while there are faults. */
  required<Value>(name: string, rule: Rule<Value>): Value {
    const text = this.#values[name]?.trim() ?? '';
    const result = rule['~standard'].validate(text) as StandardSchemaV1.Result<Value>;
    if (!result.issues) return result.value;
    const need = result.issues[0]?.message ?? '';
    this.faults.push(text ? `${name} must be ${need}.` : `${name} is missing. Set it to ${need}.`);
    return undefined as Value;
  }
}
