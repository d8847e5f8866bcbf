body {
  background: var(--desk);
}

.frame {
  display: grid;
  grid-template-columns: 208px minmax(0, 1fr);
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
  gap: 12px;
  align-items: center;
  min-height: 64px;
  padding: 8px 24px;
  color: white;
  background: var(--band);
}
.section-link {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 9px 20px;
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
  padding: 12px;
  color: var(--fault);
  border: 1px solid;
  border-radius: 4px;
}
.stamp {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  padding: 0 8px;
  font-weight: 600;
  white-space: nowrap;
  border: 1px solid;
}

.on-band:hover {
  background: rgb(255 255 255 / 15%);
}
.rows :is(th, td):first-child {
  padding-left: 24px;
}
.rows :is(th, td):last-child {
  padding-right: 24px;
}

main {
  padding-bottom: 48px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  column-gap: 16px;
  align-items: start;
}
.columns.even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.row {
  padding: 10px 24px;
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}
.fact {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  gap: 16px;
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
  width: 180px;
  height: 135px;
  object-fit: contain;
  background: var(--desk);
  border: 1px solid var(--rule);
}
summary {
  color: var(--ink);
  cursor: pointer;
}

.headline {
  padding: 12px 24px;
  color: var(--text);
  text-decoration: none;
}
.headline + .headline {
  border-left: 1px solid var(--rule);
}
.headline:hover {
  background: var(--wash);
}

.editor {
  display: grid;
  grid-template-columns: 250px minmax(0, 1fr) 320px;
  column-gap: 16px;
  align-items: start;
}
.outline {
  max-height: calc(100vh - 180px);
  overflow-y: auto;
}
.outline .section-link {
  width: 100%;
  padding-block: 6px;
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}
.rule-group {
  padding-left: 12px;
  border-left: 2px solid var(--ink);
}

@media (max-width: 1150px) {
  .columns,
  .columns.even,
  .editor {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 800px) {
  .frame {
    display: block;
  }
  .sidebar {
    position: static;
    height: auto;
  }
  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
  }
}
