.sign-in {
  display: grid;
  min-height: 100dvh;
  font-size: 1.0625rem;
  --control: 48px;
  @media (width >= 860px) {
    grid-template-columns: 11fr 9fr;
    .pasture path:last-child {
      display: none;
    }
  }
  header {
    display: grid;
    grid-template-rows: 1fr auto;
    background: var(--cover);
    color: var(--onCover);
  }
  main {
    display: grid;
    place-items: center;
    align-content: center;
    gap: 16px;
    padding: 24px 16px;
  }
  form {
    gap: 16px;
    width: min(100%, 380px);
  }
  h1 + p {
    margin-top: -8px;
    color: var(--muted);
  }
  .field label {
    color: inherit;
    font-size: inherit;
  }
  .actions {
    justify-content: center;
    margin-top: -8px;
  }
  .pasture {
    display: block;
    width: 100%;
  }
}
.to-app {
  flex: none;
  margin-bottom: 6px;
  border: 1px solid color-mix(in srgb, var(--onCover) 45%, transparent);
}
.app-offer {
  display: grid;
  gap: 12px;
  width: min(100%, 380px);
  padding-top: 24px;
  border-top: var(--line);
  .button {
    text-align: center;
    white-space: normal;
  }
}
.emblem {
  display: grid;
  place-content: center;
  justify-items: center;
  padding: 24px 16px 0;
  text-align: center;
  .ear-tag {
    width: clamp(56px, 8vw, 112px);
  }
  strong {
    font: 700 clamp(2.25rem, 4.5vw, 4rem) / 1.4 var(--slab);
  }
  p {
    font-size: clamp(1rem, 1.5vw, 1.375rem);
  }
}
.plan {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  padding: 28px 28px 68px;
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--cover);
  color: var(--onCover);
  font-size: 1rem;
  .ear-tag {
    width: 56px;
  }
  h2 {
    font-size: 1.5rem;
  }
  .price {
    margin-left: auto;
    strong {
      font: 700 2rem var(--slab);
    }
  }
  .hills {
    position: absolute;
    bottom: 0;
    left: 0;
    width: 100%;
    height: 48px;
  }
}
