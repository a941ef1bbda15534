.map-tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  p {
    margin-left: auto;
  }
  .key span {
    border: 1px solid var(--outline);
  }
}
.map-frame {
  display: grid;
  border: var(--line);
  background: var(--surface);
  @media screen {
    @container (width >= 720px) {
      grid-template: max(420px, 100dvh - 196px) / minmax(0, 1fr) clamp(260px, 27%, 360px);
      .map {
        height: auto;
        border-right: var(--line);
      }
    }
  }
}
.map {
  position: relative;
  height: 60dvh;
  > [role='group'] {
    height: 100%;
    font: inherit;
  }
  .actions {
    position: absolute;
    top: 12px;
    right: 12px;
    flex-direction: column;
    gap: 4px;
  }
  .button {
    width: var(--control);
    padding: 0;
  }
}
.map-side {
  overflow-y: auto;
  > .ruled {
    border-top: 0;
  }
}
.place {
  gap: 16px;
  padding: 8px 20px 20px;
  > .quiet {
    justify-self: start;
    margin: 0 0 -8px -16px;
  }
}
