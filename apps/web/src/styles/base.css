:root {
  --slab: 'Bitter', Georgia, serif;
  --radius: 8px;
  --line: 1px solid var(--rule);
  --control: 36px;
  @media (pointer: coarse) {
    --control: 48px;
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--ink);
  font:
    0.9375rem/1.4 'Source Sans 3 Variable',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums lining-nums;
  overflow-wrap: break-word;
}
h1,
h2,
p,
ul,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1,
h2 {
  font-family: var(--slab);
  line-height: 1.25;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.875rem;
}
h2 {
  font-size: 1.125rem;
}
hgroup p {
  margin-top: 2px;
  color: var(--muted);
  font-size: 1rem;
  overflow-wrap: anywhere;
}
strong {
  font-weight: 600;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.875rem;
}
a {
  color: var(--green);
  text-underline-offset: 3px;
}
button,
input,
select {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--focus, var(--green));
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}
.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: currentColor;
  vertical-align: -4px;
}
.ear-tag {
  flex: none;
  fill: var(--tag);
  color: var(--cover);
}
.muted {
  color: var(--muted);
  font-weight: 400;
}
.written {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
