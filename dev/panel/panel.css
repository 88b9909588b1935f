.panel {
  --line: 1px solid light-dark(#e3dfd4, #323c42);
  color-scheme: light dark;
  flex: 1;
  overflow-y: auto;
  padding: 16px max(16px, 50% - 300px);
  background: light-dark(#faf8f3, #14191c);
  color: light-dark(#1f2622, #ecefec);
  font:
    15px/1.4 Inter-Regular,
    sans-serif;

  h1,
  h2 {
    margin: 0;
    font-family: Fraunces-SemiBold, serif;
    font-weight: normal;
  }

  section {
    margin-top: 12px;
    padding: 16px;
    border: var(--line);
    border-radius: 16px;
    background: light-dark(#ffffff, #1e2529);
  }

  p {
    margin: 2px 0 12px;
    color: light-dark(#626a64, #a3ada8);
  }

  nav {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }

  a,
  select {
    padding: 12px 14px;
    border: none;
    border-radius: 12px;
    background: light-dark(#ddede3, #24402f);
    color: inherit;
    font: inherit;
    text-decoration: none;
  }

  .flag {
    display: grid;
    grid-template-columns: 1fr 150px;
    align-items: center;
    gap: 12px;
    padding: 6px 0;
    border-top: var(--line);
  }
}
