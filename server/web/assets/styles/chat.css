body {
  height: 100dvh;
}

.chat {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.banner {
  padding: 8px 16px;
  background: var(--banner);
  color: var(--on-primary);
  font-size: 0.8125rem;
  text-align: center;
}

/* Reversed, it starts at the bottom and keeps its position when earlier messages are added. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  outline-offset: -2px;
  overscroll-behavior: contain;
}

.thread {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  justify-content: flex-end;
  padding: 8px 16px;
}

.thread:has(.message) #thread-empty {
  display: none;
}

.day-separator {
  margin: 12px 0 8px;
  text-align: center;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  padding: 4px 15% 4px 0;
}

.message.own {
  align-items: flex-end;
  padding: 4px 0 4px 15%;
}

.bubble {
  padding: 9px 14px;
  border-radius: 18px 18px 18px 4px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
  white-space: pre-wrap;
}

.own .bubble {
  border-radius: 18px 18px 4px;
  background: var(--primary);
  color: var(--on-primary);
}

.file-bubble {
  display: flex;
  align-items: center;
  gap: 10px;
}

.file-bubble .icon {
  width: 28px;
  height: 28px;
  color: var(--info);
}

.own .file-bubble :is(.icon, .metadata) {
  color: var(--on-primary-muted);
}

.photo {
  display: block;
  width: 240px;
  max-width: 100%;
  height: auto;
  min-height: 44px;
  max-height: 320px;
  border-radius: 18px;
  background: var(--surface-muted);
  object-fit: cover;
}

.message-status {
  color: var(--text-muted);
  font-size: 0.75rem;
}

.own .message-status {
  text-align: end;
}

progress {
  display: block;
  overflow: hidden;
  width: 10rem;
  height: 6px;
  margin: 2px 0 4px;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--info);
}

progress::-moz-progress-bar {
  background: var(--info);
}

.failure {
  color: var(--danger);
}

.photo-viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--media-background);
  color: var(--on-primary);
}

.photo-viewer[open] {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr);
}

.photo-viewer form {
  display: flex;
  justify-content: space-between;
  padding: 4px 8px;
}

.photo-viewer img {
  width: 100%;
  height: 100%;
  object-fit: scale-down;
}
