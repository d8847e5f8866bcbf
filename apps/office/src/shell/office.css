body {
  --edge: 1.5rem;
  background: var(--desk);
}

.lucide {
  flex: none;
  width: 1.125em;
  height: 1.125em;
}
.recharts-text {
  font-size: var(--mantine-font-size-sm);
}

.frame {
  display: grid;
  grid-template-columns: 13rem minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  overflow-y: auto;
  background: var(--sheet);
  border-right: 1px solid var(--rule);
}
.band {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  align-items: center;
  min-height: 4rem;
  padding: 0.5rem var(--edge);
  color: white;
  background: var(--band);
}
.band h1 {
  min-width: 0;
  overflow-wrap: anywhere;
}
.menu {
  display: flex;
  flex: 1;
  flex-direction: column;
}
.section-link {
  display: flex;
  gap: 0.75rem;
  align-items: center;
  padding: 0.5625rem calc(var(--edge) - 4px);
  color: var(--text);
  text-decoration: none;
  border-left: 4px solid transparent;
}
.section-link:hover,
.section-link[aria-current] {
  color: var(--ink);
  background: var(--wash);
}
.section-link[aria-current] {
  font-weight: 600;
  border-left-color: var(--ink);
}

.sheet {
  background: var(--sheet);
  border-block: 1px solid var(--rule);
}
.ruled + .ruled {
  border-top: 1px solid var(--rule);
}
.code {
  font-family: var(--mantine-font-family-monospace);
}
.failure {
  padding: 0.75rem;
  color: var(--fault);
  border: 1px solid;
  border-radius: 4px;
}
.stamp {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  padding: 0 0.5rem;
  font-weight: 600;
  white-space: nowrap;
  border: 1px solid;
}

.on-band:hover {
  background: rgb(255 255 255 / 15%);
}
.rows :is(th, td):first-child {
  padding-left: var(--edge);
}
.rows :is(th, td):last-child {
  padding-right: var(--edge);
}

.brief {
  white-space: nowrap;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  align-items: flex-end;
  padding: 0.75rem var(--edge);
}
.filters > div,
.period > div {
  flex: 1 1 8.25rem;
  max-width: 12rem;
}
.filters > div:first-child {
  flex-basis: 12.5rem;
  max-width: 18rem;
}
.filters > .period {
  display: flex;
  flex: 3 1 28rem;
  flex-wrap: wrap;
  gap: inherit;
  max-width: 37.5rem;
}
.dialog-actions {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding-block: 0.75rem 1rem;
  margin-bottom: -1rem;
  background: var(--sheet);
  border-top: 1px solid var(--rule);
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  gap: 1rem;
  align-items: start;
}

main {
  padding-bottom: 3rem;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  column-gap: 1rem;
  align-items: start;
}
.columns.even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.row {
  padding: 0.625rem var(--edge);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}
.fact {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  gap: 1rem;
}
.fact dt {
  color: var(--quiet);
}
dl,
dd,
figure {
  margin: 0;
}
.written {
  color: var(--ink);
  white-space: pre-wrap;
}
.warning {
  color: var(--fault);
}
.thumbnail {
  display: block;
  width: 11.25rem;
  height: 8.4375rem;
  object-fit: contain;
  background: var(--desk);
  border: 1px solid var(--rule);
}
summary {
  color: var(--ink);
  cursor: pointer;
}
.inset {
  margin-top: 0.5rem;
  border: 1px solid var(--rule);
}

.headline {
  padding: 0.75rem var(--edge);
  color: var(--text);
  text-decoration: none;
  box-shadow: 0 0 0 1px var(--rule);
}
.headlines {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
  gap: 1px;
  overflow: hidden;
}
.headline:hover {
  background: var(--wash);
}

.editor {
  display: grid;
  grid-template-columns: 15.625rem minmax(0, 1fr) 20rem;
  column-gap: 1rem;
  align-items: start;
}
.outline {
  max-height: calc(100vh - 11.25rem);
  overflow-y: auto;
}
.outline .section-link {
  width: 100%;
  padding-block: 0.375rem;
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}
.rule-group {
  padding-left: 0.75rem;
  border-left: 2px solid var(--ink);
}

/* In em, so that large text gets the layout of a narrower window. */
@media (max-width: 72em) {
  .columns,
  .columns.even,
  .editor {
    grid-template-columns: minmax(0, 1fr);
  }
  .columns:not(.even) > :nth-child(2) {
    order: -1;
  }
}

@media (width > 72em) {
  .editor > section {
    position: sticky;
    top: 0;
    max-height: 100vh;
    overflow-y: auto;
  }
}

@media (width > 50em) {
  .frame .narrow-only {
    display: none;
  }
}

@media (max-width: 50em) {
  body {
    --edge: 1rem;
  }
  .frame {
    display: block;
  }
  .sidebar {
    position: static;
    height: auto;
    border-right: 0;
  }
  .sidebar .band {
    min-height: 3rem;
    padding-block: 0;
  }
  .menu:not([data-open]),
  .filters:not([data-open]) > div:not(:first-child) {
    display: none;
  }
  .fact {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }
}
