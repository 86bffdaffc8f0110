.composer {
  padding: 8px 12px 8px 6px;
}

.composer-controls {
  display: flex;
  align-items: flex-end;
  gap: 6px;
}

.composer textarea {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  max-height: 8.5rem;
  padding: 10px 16px;
  border: 1px solid var(--input-border);
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  /* Safari zooms in on a field whose text is smaller. */
  font-size: max(1rem, 16px);
  outline-offset: -1px;
  resize: none;
}

.composer textarea::placeholder {
  color: var(--text-muted);
}

.attach-button .icon {
  width: 30px;
  height: 30px;
  color: var(--info);
}

.send-button {
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
}

.composer-error:not(:empty) {
  padding: 0 10px 8px;
  color: var(--danger);
  font-size: 0.8125rem;
}

.selected-files {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  padding: 0 0 8px 10px;
  list-style: none;
}

.selected-files:empty {
  display: none;
}

.selected-files li {
  display: flex;
  flex: none;
  align-items: center;
  max-width: 14rem;
  padding-left: 12px;
  border-radius: var(--control-radius);
  background: var(--surface-muted);
  font-size: 0.875rem;
}

.selected-files span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
