/* The light values of LOOK.md, and the styles that the portal and printed documents share. */
:root {
  --background: #f9fafb;
  --surface: #ffffff;
  --surface-muted: #f3f4f6;
  --border: #e5e7eb;
  --input-border: #8b95a5;
  --text: #111827;
  --text-muted: #5b6472;
  --primary: #2563eb;
  --primary-strong: #1d4ed8;
  --on-primary: #ffffff;
  --on-primary-muted: #ebf3ff;
  --header: #2563eb;
  --banner: #374151;
  --scrim: #00000085;
  --media-background: #000000;
  --info: #1d4ed8;
  --info-tint: #eff6ff;
  --success: #15803d;
  --success-tint: #f0fdf4;
  --warning: #c2410c;
  --warning-tint: #fff7ed;
  --danger: #b91c1c;
  --danger-tint: #fef2f2;
  --accent: #7e22ce;
  --accent-tint: #faf5ff;
  --neutral: #4b5563;
  --neutral-tint: #f3f4f6;
  --card-shadow: 0 1px 3px #1118271a;
  --card-radius: 16px;
  --control-radius: 12px;

  -webkit-text-size-adjust: 100%;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  color: var(--text);
  font:
    0.9375rem/1.4 'Work Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

.muted,
.metadata {
  color: var(--text-muted);
}

.metadata {
  font-size: 0.8125rem;
  font-weight: 400;
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.tone-info {
  background: var(--info-tint);
  color: var(--info);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.tone-accent {
  background: var(--accent-tint);
  color: var(--accent);
}

.tone-neutral {
  background: var(--neutral-tint);
  color: var(--neutral);
}
