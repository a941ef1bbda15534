export interface WhenInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, or '' for none. */
  value: string;
  /** The value as the user reads it, or a prompt. */
  shown: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  invalid: boolean;
}

export const WHEN_ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' } as const;
