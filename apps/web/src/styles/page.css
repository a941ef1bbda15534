.page {
  container-type: inline-size;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
  width: 100%;
  max-width: 1560px;
  padding: 24px clamp(16px, 2.4vw, 36px) 32px;
}
.page-head,
.section-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}
.section-head > a {
  font-weight: 600;
}
.stack,
.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
}
.section {
  gap: 8px;
}
:is(.stack, .notes, .warnings, .badges, ul):empty {
  display: none;
}
.stack[aria-busy='true'] {
  opacity: 0.5;
  transition: opacity 0.1s 0.15s;
}
.warnings {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  > * {
    flex: 1 1 480px;
  }
}
.narrow {
  max-width: 680px;
}
.columns {
  display: grid;
  gap: 20px 32px;
  @container (width >= 900px) {
    grid-template-columns: minmax(0, 8fr) minmax(0, 5fr);
  }
}
.notes {
  display: grid;
  gap: 4px;
  max-width: 90ch;
  color: var(--muted);
  font-size: 0.875rem;
}
.headlines {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 1px;
  overflow: hidden;
  border-top: 2px solid var(--green);
  border-bottom: var(--line);
  background: var(--surface);
  > div {
    position: relative;
    padding: 14px 16px;
    outline: var(--line);
    &:has(a):hover {
      background: var(--greenSoft);
    }
  }
  dt,
  dd {
    color: var(--muted);
  }
  dt {
    font-weight: 600;
  }
  strong {
    display: block;
    color: var(--ink);
    font: 700 clamp(1.25rem, 2.9cqi, 2.125rem) / 1.3 var(--slab);
  }
  a {
    color: inherit;
    text-decoration: none;
    &::after {
      content: '';
      position: absolute;
      inset: 0;
    }
  }
}
.badge {
  display: inline-block;
  padding: 1px 8px;
  border-radius: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}
.page-head .badge {
  padding: 6px 12px;
  border-radius: var(--radius);
  font-size: inherit;
}
.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 14px;
  border-radius: var(--radius);
  p {
    flex: 1;
    min-width: 0;
  }
}
.neutral {
  background: var(--sunken);
}
.good {
  background: var(--greenSoft);
  color: var(--green);
}
.attention {
  background: var(--amberSoft);
  color: var(--amber);
}
.error {
  background: var(--redSoft);
  color: var(--red);
}
.nothing {
  padding: 16px;
  border-block: var(--line);
  background: var(--surface);
  color: var(--muted);
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 72px 24px;
  border-block: var(--line);
  background: var(--surface);
  text-align: center;
  .ear-tag {
    width: 72px;
    margin-bottom: 8px;
    fill: var(--greenSoft);
    color: var(--green);
  }
  h2 {
    font-size: 1.375rem;
  }
  p {
    max-width: 52ch;
    margin-bottom: 8px;
    color: var(--muted);
    font-size: 1rem;
  }
}
/* A blank ruled page, which a quick answer never lets appear. */
.loading {
  height: 252px;
  background: repeating-linear-gradient(var(--rule) 0 1px, var(--surface) 1px 36px);
  opacity: 0;
  animation: wait 0.7s 0.15s infinite alternate;
}
@keyframes wait {
  from {
    opacity: 0.4;
  }
  to {
    opacity: 1;
  }
}
/* Shares the line of the title under it. */
@container (width >= 640px) {
  .cuts {
    position: relative;
    justify-self: end;
    margin-bottom: calc(-14px - var(--control));
  }
}
