.shell {
  display: grid;
  grid-template-columns: 236px minmax(0, 1fr);
  min-height: 100dvh;
}
.skip {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 9;
  &:not(:focus) {
    translate: 0 -200%;
  }
}
.side-bar {
  --focus: var(--tag);
  --wash: color-mix(in srgb, var(--onCover) 10%, transparent);
  position: sticky;
  top: 0;
  z-index: 3;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow-y: auto;
  background: var(--cover);
  color: var(--onCover);
  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 2px;
    padding: 0 12px 8px;
  }
  a,
  button {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: var(--control);
    padding: 0 10px;
    border-radius: var(--radius);
    color: inherit;
    font-weight: 500;
    text-decoration: none;
    &:hover {
      background: var(--wash);
    }
    &[aria-current] {
      background: var(--onCover);
      color: var(--cover);
      font-weight: 600;
    }
  }
  .group {
    padding: 16px 10px 4px;
    font-size: 0.8125rem;
    font-weight: 600;
    opacity: 0.85;
    overflow-wrap: anywhere;
  }
  .farm-switch {
    justify-content: space-between;
    margin-bottom: 12px;
    padding: 8px 10px;
    background: var(--wash);
    line-height: 1.25;
    overflow-wrap: anywhere;
    strong {
      font-size: 1rem;
    }
    small {
      color: inherit;
      font-size: 0.8125rem;
      font-weight: 400;
    }
  }
  .account {
    display: grid;
    gap: 2px;
    margin-top: auto;
  }
  .hills {
    flex: none;
    height: 40px;
  }
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 24px 20px 20px;
  font: 700 1.375rem var(--slab);
  .ear-tag {
    width: 32px;
  }
  button {
    display: none;
    margin-left: auto;
    font: 600 1rem 'Source Sans 3 Variable';
  }
}
@media screen and (width < 1100px) {
  .shell {
    grid-template-columns: 208px minmax(0, 1fr);
  }
}
@media screen and (width < 860px) {
  .shell {
    display: block;
  }
  .brand {
    padding: 8px 8px 8px 16px;
    button {
      display: flex;
    }
  }
  .side-bar {
    height: auto;
    max-height: 100dvh;
    &[data-open='false'] > :is(nav, .hills) {
      display: none;
    }
  }
}
