@page {
  margin: 14mm;
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 9pt 'Source Sans 3 Variable';
  }
}
@page wide {
  size: landscape;
}
:root {
  --ground: white;
  --surface: white;
  --ink: black;
  --muted: black;
  --rule: #bbb;
  color-scheme: light;
  font-size: 12.5px;
}
body:has(th:nth-child(9)) {
  page: wide;
}
.side-bar,
.skip,
.tools,
.filters,
.button,
.segmented,
.section-head > a,
th .icon,
.with-panel:has(.panel) > .page {
  display: none;
}
body:has(.panel) {
  page: auto !important;
}
.shell,
.with-panel,
.page,
.stack,
.section,
.columns {
  display: block;
  padding: 0;
}
:is(.page, .stack, .columns) > * + * {
  margin-top: 16px;
}
.section > * + * {
  margin-top: 6px;
}
.panel {
  position: static;
  width: auto;
  height: auto;
  padding: 0;
  border: 0;
}
.table {
  overflow: visible;
}
th,
td {
  padding: 4px 6px;
}
tfoot {
  display: table-row-group;
}
tr,
li,
.headlines,
.section:has(> .chart) {
  break-inside: avoid;
}
.section-head {
  break-after: avoid;
}
tfoot {
  break-before: avoid;
}
.plot {
  height: 140px;
}
.map {
  height: 225mm;
}
a,
td > a {
  color: inherit;
  text-decoration: none;
}
.badge,
.banner,
.docket,
.plan {
  border: var(--line);
  background: none;
  color: inherit;
}
.age-bar,
.key,
.map {
  print-color-adjust: exact;
}
