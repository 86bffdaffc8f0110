/* Paper is always light. */
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #151e2e;
    --surface-muted: #1f2a3d;
    --border: #273449;
    --text: #f3f4f6;
    --text-muted: #9ca8ba;
    --header: #151e2e;
    --scrim: #000000a6;
    --info: #93c5fd;
    --info-tint: #172b4d;
    --success: #86efac;
    --success-tint: #12301f;
    --warning: #fdba74;
    --warning-tint: #3a2412;
    --danger: #fca5a5;
    --danger-tint: #3b1a1e;
    --accent: #d8b4fe;
    --accent-tint: #2c1d45;
    --neutral: #cbd5e1;
    --neutral-tint: #1f2a3d;

    color-scheme: dark;
  }
}

@media screen {
  body {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    background: var(--background);
  }

  .column {
    width: 100%;
    max-width: 48rem;
    margin-inline: auto;
  }

  main.column {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 8px;
    padding: 16px;
  }
}

/* Keeps a focused control clear of the sticky bars. */
html {
  scroll-padding: 64px 0 88px;
}

[hidden] {
  display: none !important;
}

a,
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

:is(a, button):active {
  opacity: 0.7;
}

button:disabled {
  cursor: default;
  opacity: 0.4;
}

:focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}

.view {
  display: contents;
}

.page-header {
  position: sticky;
  z-index: 1;
  top: 0;
}

.page-header .column {
  display: grid;
  align-items: center;
  min-height: 52px;
  padding: 0 8px;
}

.page-header h1 {
  overflow: hidden;
  padding: 0 8px;
  font-size: 1.1875rem;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.tab-header {
  background: var(--header);
  color: var(--on-primary);
}

.detail-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.detail-header .column {
  grid-template-columns: 44px 1fr 44px;
}

.bottom-bar {
  position: sticky;
  bottom: 0;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.tabs {
  display: flex;
}

.tabs a {
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 2px;
  padding: 8px 0;
  color: var(--text-muted);
  font-size: 0.75rem;
}

.tabs [aria-current] {
  color: var(--info);
  font-weight: 600;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions > * {
  flex: 1 1 8rem;
}

.bottom-bar .actions {
  padding: 12px 16px;
}

.page-title {
  font-size: 1.1875rem;
  line-height: 1.3;
}

.section-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 1rem;
}

.section-header:not(:first-child) {
  margin-top: 12px;
}

.section-header .text-button {
  margin: -10px -8px;
}

@media print {
  .page-header,
  .bottom-bar,
  main > .notice {
    display: none;
  }
}
