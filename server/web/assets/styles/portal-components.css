.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}

.icon-button,
.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--control-radius);
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 12px;
  border-radius: var(--control-radius);
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
}

.button.secondary {
  border: 1px solid var(--info);
  background: none;
  color: var(--info);
}

.text-button {
  display: inline-grid;
  place-items: center;
  min-height: 44px;
  padding: 0 8px;
  color: var(--info);
  font-size: 0.875rem;
  font-weight: 600;
}

.card {
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
}

.row > .icon {
  width: 18px;
  color: var(--text-muted);
}

/* A long amount moves below the text instead of being cut short. */
.row-content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}

.row-text {
  display: grid;
  flex: 1 1 6.5rem;
}

.row-title {
  font-size: 1rem;
  font-weight: 600;
}

.row-value {
  display: grid;
  justify-items: end;
  gap: 2px;
  margin-left: auto;
}

.summary-card {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;
  padding: 8px;
  border-radius: var(--card-radius);
  background: var(--primary);
  color: var(--on-primary-muted);
}

.summary-card > div {
  flex: 1 1 40%;
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--primary-strong);
}

.metric-label {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 0.875rem;
}

.metric-label .icon {
  width: 16px;
  height: 16px;
}

.metric-amount {
  color: var(--on-primary);
  font-size: 1.375rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}

.metric-caption {
  font-size: 0.75rem;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
  border-radius: var(--card-radius);
}

.notice strong {
  display: block;
  font-size: 1rem;
}

.state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 22rem;
  margin: auto;
  padding: 24px 8px;
  text-align: center;
  text-wrap: balance;
}

.state .icon-tile {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: 50%;
}

.state .icon {
  width: 34px;
  height: 34px;
}

.state h2 {
  font-size: 1.1875rem;
}

.state .button {
  margin-top: 12px;
  padding-inline: 24px;
}

.confirmation {
  width: min(24rem, 100% - 32px);
  margin: auto;
  padding: 20px;
  border: 0;
  border-radius: var(--card-radius);
  background: var(--surface);
  color: inherit;
}

.confirmation::backdrop {
  background: var(--scrim);
}

.confirmation p {
  margin: 8px 0 20px;
}
