.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--control);
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--green);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  &.quiet {
    border-color: transparent;
    background: none;
  }
  &:hover {
    background: var(--greenSoft);
  }
  &.primary {
    border-color: var(--green);
    background: var(--green);
    color: var(--onGreen);
    &:hover {
      filter: brightness(1.15);
    }
  }
  &.large {
    min-height: 48px;
    padding: 0 32px;
    font-size: 1.0625rem;
  }
  &:active {
    translate: 0 1px;
  }
  &:disabled {
    cursor: progress;
    opacity: 0.7;
  }
  &[aria-busy='true'] .icon {
    animation: spin 0.8s linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
input,
select {
  width: 100%;
  height: var(--control);
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: var(--radius);
  background: var(--surface);
  text-overflow: ellipsis;
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    --focus: var(--red);
    border-color: var(--red);
  }
}
.field {
  display: grid;
  gap: 2px;
  label {
    color: var(--muted);
    font-size: 0.875rem;
    font-weight: 600;
  }
  [aria-invalid='true'] {
    border-color: var(--red);
  }
  /* It hangs below, so that the row of tools keeps its line. */
  &.date .problem {
    width: 0;
    height: 0;
    white-space: nowrap;
  }
}
.problem {
  color: var(--red);
  font-weight: 600;
}
.search {
  position: relative;
  display: flex;
  flex: 0 1 420px;
  align-items: center;
  .icon {
    position: absolute;
    left: 10px;
    color: var(--muted);
  }
  input {
    padding-left: 34px;
    &::placeholder {
      color: var(--muted);
    }
  }
  kbd {
    position: absolute;
    right: 8px;
    padding: 0 7px;
    border: var(--line);
    border-radius: 4px;
    color: var(--muted);
    font: inherit;
    font-size: 0.8125rem;
    pointer-events: none;
  }
}
.segmented {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 2px;
  padding: 2px;
  border-radius: var(--radius);
  background: var(--sunken);
  label {
    position: relative;
    display: grid;
    place-items: center;
    min-height: calc(var(--control) - 4px);
    padding: 0 12px;
    border-radius: 6px;
    font-weight: 600;
    white-space: nowrap;
    &:hover {
      background: var(--surface);
    }
    &:has(:checked) {
      background: var(--green);
      color: var(--onGreen);
    }
  }
  input {
    position: absolute;
    inset: 0;
    height: 100%;
    margin: 0;
    border: 0;
    background: none;
    appearance: none;
    cursor: pointer;
    &:focus-visible {
      outline-offset: 2px;
    }
  }
}
.actions,
.badges {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.tools {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  .fill {
    flex-grow: 1;
    gap: 0;
  }
}
.filters {
  display: grid;
  gap: 8px;
  .tools {
    gap: 8px;
  }
  .search {
    flex: 1 1 240px;
  }
  .field {
    flex: 1 1 104px;
    min-width: 0;
  }
  .date {
    flex: 0 1 148px;
  }
  [data-set='true'] {
    border-color: var(--green);
    background: var(--greenSoft);
    font-weight: 600;
  }
}
