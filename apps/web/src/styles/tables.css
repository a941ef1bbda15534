.table {
  position: relative;
  overflow-x: auto;
  border-top: var(--line);
  background: var(--surface);
}
table {
  --gutter: 8px;
  --edge: 16px;
  width: 100%;
  border-spacing: 0;
}
th,
td {
  padding: 7px var(--gutter);
  border-bottom: var(--line);
  text-align: left;
  &:first-child {
    padding-left: var(--edge);
  }
  &:last-child {
    padding-right: var(--edge);
  }
  > .icon,
  > span > .icon {
    margin-right: 8px;
    color: var(--green);
  }
}
th {
  font-weight: 600;
  .badge {
    display: table;
    margin-top: 2px;
  }
}
thead th {
  border-bottom: 2px solid var(--green);
  color: var(--muted);
  font-size: 0.875rem;
  line-height: 1.2;
  vertical-align: bottom;
  button {
    margin-block: -4px;
    padding-block: 4px;
  }
  button:hover,
  &[aria-sort] {
    color: var(--green);
  }
  button:hover {
    text-decoration: underline;
  }
  .icon {
    width: 14px;
    height: 14px;
    margin-left: 2px;
    vertical-align: -2px;
  }
}
tfoot :is(th, td) {
  border-top: 1px solid var(--ink);
  border-bottom: 3px double var(--ink);
  font-weight: 700;
}
td > a {
  color: inherit;
  text-decoration: underline dotted var(--outline);
  &:hover {
    color: var(--green);
    text-decoration: underline;
  }
}
.figure {
  text-align: right;
}
.figure:not(th),
.whole {
  white-space: nowrap;
}
/* Without this, 14 beside 4 Jan reads as one figure. */
.figure + :is(th, td):not(.figure, .unit) {
  padding-left: 20px;
}
.lead {
  font-family: var(--slab);
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.3;
}
.unit,
[data-column='unit'] {
  color: var(--muted);
}
.unit {
  padding-left: 0;
}
[data-column='closing'],
[data-column='net'] {
  font-weight: 700;
}
/* A wide report keeps its names in view as it scrolls sideways. */
th[data-column] {
  position: sticky;
  left: 0;
  background: inherit;
}
tr {
  background: var(--surface);
}
.species {
  background: var(--greenSoft);
  color: var(--green);
  > * {
    padding-block: 5px;
    font-weight: 700;
  }
  span {
    margin-left: 12px;
    font-weight: 400;
  }
}
.subtotal > * {
  font-weight: 700;
}
.roomy > * {
  padding-block: 12px;
  font-size: 1rem;
}
.part {
  > * {
    padding-block: 5px;
  }
  th {
    padding-left: 36px;
  }
  .row-link {
    font-weight: 400;
  }
}
tr:has(+ .part) > * {
  border-bottom-style: dotted;
}
.ruled {
  border-top: var(--line);
  background: var(--surface);
  li {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 8px 16px;
    border-bottom: var(--line);
    > .icon {
      width: 20px;
      height: 20px;
      color: var(--green);
    }
  }
  p {
    flex: 1;
    min-width: 0;
  }
  li:has(> .actions) {
    flex-wrap: wrap;
    p {
      flex-basis: 12rem;
    }
  }
}
/* The link covers its whole row. */
.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  outline: none;
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
  &:focus-visible::after {
    outline: 2px solid var(--green);
    outline-offset: -2px;
  }
}
.over-row {
  position: relative;
}
a > .badge {
  text-decoration: underline;
}
:is(tr, li):has(.row-link) {
  position: relative;
}
tbody tr:where(:not(.species)):hover,
li:has(.row-link):hover {
  background: var(--sunken);
}
tbody tr:has([aria-current]) {
  background: var(--greenSoft);
}
.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  p {
    flex: 1;
    color: var(--muted);
  }
}
/* Lesser columns give way on a narrow screen. Paper has them all. */
@media screen {
  @container (width < 1000px) {
    .from-large {
      display: none;
    }
    table:has(th:nth-child(10) button) {
      font-size: 0.875rem;
      --gutter: 3px;
      --edge: 8px;
      &:has(.from-laptop) {
        --gutter: 6px;
      }
    }
  }
  @container (width < 940px) {
    .from-laptop {
      display: none;
    }
  }
  @container (width < 740px) {
    .from-medium {
      display: none;
    }
  }
  @container (width < 520px) {
    .from-small {
      display: none;
    }
  }
}
