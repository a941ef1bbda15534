export interface ReaderKeysProps {
  /** Each key of a reader or a keyboard, in order, as `domain/yard/keys` names them. */
  onKey: (key: string) => void;
  /** Something is being typed, so Enter, Tab and the space bar belong to it and not to a button. */
  isTyping: () => boolean;
}
