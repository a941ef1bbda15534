.with-panel {
  display: flex;
  align-items: start;
  > .page {
    flex: 1;
    min-width: 0;
  }
}
.panel {
  position: sticky;
  top: 0;
  flex: none;
  width: 392px;
  height: 100dvh;
  margin-left: auto;
  padding: 28px 24px;
  overflow-y: auto;
  border-left: var(--line);
  background: var(--surface);
  .close {
    position: absolute;
    top: 24px;
    right: 12px;
  }
  .stack {
    gap: 16px;
  }
  hgroup {
    padding-right: 36px;
  }
  @media screen and (width < 1200px) {
    position: fixed;
    right: 0;
    z-index: 4;
    width: min(420px, 100%);
    border-left: 2px solid var(--green);
  }
}
.panel,
.place {
  hgroup h2 {
    font-size: 1.5rem;
  }
  .ruled li {
    padding-inline: 0;
  }
}
.facts > div,
.amounts > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  dd {
    min-width: 0;
    text-align: right;
  }
}
.facts {
  border-top: var(--line);
  > div {
    padding: 7px 0;
    border-bottom: var(--line);
  }
  dt {
    max-width: 60%;
    color: var(--muted);
  }
  dd {
    font-weight: 600;
  }
}
.docket-lines {
  margin: 0;
  padding: 0;
  border-top: 1px solid var(--rule);
  li {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 0 12px;
    padding: 6px 16px;
    border-bottom: 1px solid var(--rule);
  }
  [aria-current] {
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }
}
.docket {
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--greenSoft);
  .rates {
    margin-top: 8px;
    padding-top: 8px;
    border-top: 1px solid var(--green);
  }
}
.amounts {
  display: grid;
  gap: 2px;
  dd {
    flex: none;
  }
  > :last-child {
    font-weight: 600;
    dd {
      color: var(--green);
      font: 700 1.5rem var(--slab);
    }
  }
}
.rates {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 12px;
  dt {
    color: var(--muted);
    font-size: 0.875rem;
  }
  dd {
    font-size: 1rem;
    font-weight: 600;
  }
}
.history li {
  position: relative;
  margin-left: 4px;
  padding: 0 0 12px 16px;
  border-left: 2px solid var(--rule);
  &:last-child {
    padding-bottom: 0;
  }
  &::before {
    content: '';
    position: absolute;
    top: 6px;
    left: -6px;
    width: 10px;
    height: 10px;
    border-radius: 50%;
    background: var(--green);
  }
}
.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  li > button,
  .missing {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    overflow: hidden;
    border: var(--line);
    border-radius: var(--radius);
    background: var(--sunken);
  }
  button img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: cover;
    cursor: zoom-in;
  }
  .missing {
    display: grid;
    place-content: center;
    justify-items: center;
    padding: 8px;
    color: var(--muted);
    font-size: 0.875rem;
    text-align: center;
  }
}
.folded {
  border-block: var(--line);
  background: var(--surface);
  summary {
    padding: 8px 16px;
    font-weight: 600;
    cursor: pointer;
  }
  .photos {
    grid-template-columns: repeat(auto-fill, minmax(110px, 1fr));
    padding: 0 16px 8px;
  }
  .ruled li:last-child {
    border-bottom: 0;
  }
  @media print {
    &:not([open]) {
      display: none;
    }
  }
}
dialog {
  padding: 4px;
  border: 0;
  background: none;
  &::backdrop {
    background: rgb(0 0 0 / 85%);
  }
  img {
    display: block;
    max-width: 100%;
    max-height: calc(100dvh - 120px);
    margin: 0 auto 12px;
  }
  .actions {
    --focus: var(--tag);
    justify-content: center;
  }
}
