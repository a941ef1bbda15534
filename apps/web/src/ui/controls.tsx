import { mdiMagnify } from '@mdi/js';
import { SEARCH_LENGTH } from '@stockbook/domain/records/filter';
import { FIRST_DAY, isDay, LAST_DAY } from '@stockbook/domain/values/day';
import { type ReactElement, useEffect, useId, useRef, useState } from 'react';
import { Icon } from './art';
import { useKey } from './use-key';

interface Control<Value = string> {
  label: string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export interface Option<Value = string> {
  value: Value;
  label: string;
}

/** What is being typed, which gives way when the value is changed from elsewhere. */
function useDraft(value = ''): [string, (typed: string) => void] {
  const [draft, setDraft] = useState({ value, typed: value });
  if (draft.value !== value) setDraft({ value, typed: value });
  return [draft.typed, (typed) => setDraft({ value, typed })];
}

export function Select({
  label,
  value = '',
  options,
  onChange,
}: Control & { options: Option[] }): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        data-set={value !== ''}
        onChange={({ target }) => onChange(target.value)}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}

/** Only a whole date is passed on, since a year that is half typed reads as the year 20. */
export function DateField({
  label,
  value,
  onChange,
  required,
  error,
}: Control & { required?: boolean; error?: string }): ReactElement {
  const id = useId();
  const [typed, setTyped] = useDraft(value);
  return (
    <div className="field date">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        type="date"
        min={FIRST_DAY}
        max={LAST_DAY}
        required={required}
        aria-invalid={Boolean(error)}
        aria-errormessage={error && `${id}-error`}
        value={typed}
        data-set={typed !== ''}
        onChange={({ target }) => {
          setTyped(target.value);
          if (isDay(target.value) || (!target.value && target.validity.valid))
            onChange(target.value);
        }}
        onBlur={() => setTyped(value ?? '')}
      />
      {error && (
        <span id={`${id}-error`} role="alert" className="problem">
          {error}
        </span>
      )}
    </div>
  );
}

const TYPING_PAUSE_MS = 200;

export function SearchField({ label, value, onChange }: Control): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const pause = useRef<number>(undefined);
  const [typed, setTyped] = useDraft(value);
  useKey('/', () => input.current?.select());
  useEffect(() => () => clearTimeout(pause.current), []);
  return (
    <div className="search">
      <Icon path={mdiMagnify} />
      <input
        ref={input}
        type="search"
        aria-label={label}
        aria-keyshortcuts="/"
        placeholder={label}
        autoComplete="off"
        maxLength={SEARCH_LENGTH}
        value={typed}
        onChange={({ target }) => {
          setTyped(target.value);
          clearTimeout(pause.current);
          pause.current = window.setTimeout(() => onChange(target.value), TYPING_PAUSE_MS);
        }}
      />
      {!typed && <kbd aria-hidden>/</kbd>}
    </div>
  );
}

export function Segmented<Value extends string>({
  label,
  value,
  options,
  onChange,
}: Control<Value> & { options: readonly Option<Value>[] }): ReactElement {
  const name = useId();
  return (
    <div className="segmented" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <label key={option.value}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
