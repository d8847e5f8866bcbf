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
  padding: 12px 20px;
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
