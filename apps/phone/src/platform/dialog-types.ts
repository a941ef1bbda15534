export interface Choice<Value> {
  label: string;
  value: Value;
  destructive?: boolean;
}

export interface Question<Value> {
  title: string;
  message?: string;
  /** Android's dialog has room for two beside Cancel. The main one comes last. */
  choices: readonly [Choice<Value>] | readonly [Choice<Value>, Choice<Value>];
  cancel?: string;
}
