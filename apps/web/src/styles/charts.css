.charts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 350px), 1fr));
  gap: 20px 24px;
  .plot {
    height: 150px;
  }
  h2 {
    font-size: 1rem;
  }
}
.chart {
  container-type: inline-size;
  padding: 24px 32px 36px 56px;
  border-block: var(--line);
  background: var(--surface);
}
.plot {
  position: relative;
  height: 196px;
  svg {
    display: block;
    width: 100%;
    height: 100%;
    overflow: visible;
  }
  text {
    fill: var(--muted);
    font-size: 0.8125rem;
    font-weight: 600;
  }
  line {
    stroke: var(--rule);
    shape-rendering: crispEdges;
  }
  .cursor {
    stroke: var(--outline);
    stroke-dasharray: 3;
  }
  .area {
    opacity: 0.13;
  }
  .line {
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linejoin: round;
    vector-effect: non-scaling-stroke;
  }
  /* One path of strokes with no length, since a year's weighings would be thousands of circles. */
  .dots {
    stroke-width: 7;
    stroke-linecap: round;
  }
}
/* Of up to 12 dates, as many are kept as there is room for. */
@container (400px <= width < 760px) {
  .dates:has(:nth-child(7)) :nth-child(even) {
    display: none;
  }
}
@container (width < 400px) {
  .dates:has(:nth-child(5)) :not(:nth-child(3n + 1)) {
    display: none;
  }
}
.reading {
  position: absolute;
  top: 0;
  margin-inline: 10px;
  padding: 6px 10px;
  border-radius: var(--radius);
  background: var(--ink);
  color: var(--surface);
  white-space: nowrap;
  pointer-events: none;
  strong {
    display: block;
  }
}
.key {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 14px;
  color: var(--muted);
  font-size: 0.875rem;
  li {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  span {
    width: 12px;
    height: 12px;
    border-radius: 3px;
  }
}
.bar {
  width: 18%;
  &.long {
    width: 44%;
  }
}
.age-bar {
  position: relative;
  display: flex;
  gap: 1px;
  min-width: fit-content;
  height: 12px;
  overflow: hidden;
  border-radius: 3px;
  span {
    min-width: 3px;
  }
}
.rotation {
  display: grid;
  grid-template-columns: fit-content(30%) minmax(0, 1fr);
  align-items: center;
  gap: 4px 16px;
  padding: 12px 16px 16px;
  border-block: var(--line);
  background: var(--surface);
  svg {
    width: 100%;
    height: 18px;
    border-radius: 3px;
    background: var(--ground);
    shape-rendering: crispEdges;
  }
  .grid {
    stroke: var(--rule);
    vector-effect: non-scaling-stroke;
  }
}
.rotation-dates {
  container-type: inline-size;
  position: relative;
  grid-column: 2;
  height: 20px;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
  span {
    position: absolute;
    padding-left: 4px;
    border-left: 1px solid var(--outline);
    white-space: nowrap;
  }
}
