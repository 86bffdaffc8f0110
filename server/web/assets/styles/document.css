/* No `size`: the layout is fluid, and fits A4 and Letter alike. */
@page {
  margin: 16mm 16mm 18mm;

  @bottom-right {
    color: var(--text-muted);
    content: 'Page ' counter(page) ' of ' counter(pages);
    font:
      8pt 'Work Sans',
      sans-serif;
  }
}

.document {
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

.document-header {
  display: flex;
  justify-content: space-between;
  gap: 1.5rem;
}

.issuer-name {
  font-size: 1.1875rem;
  font-weight: 600;
  line-height: 1.25;
}

.address {
  white-space: pre-line;
}

.document-title {
  flex: none;
  max-width: 45%;
  color: var(--info);
  font-size: 1.75rem;
  line-height: 1.1;
  text-align: end;
}

.document-title span {
  display: block;
  margin-top: 0.25rem;
  color: var(--text);
  font-size: 1rem;
}

.document-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem 2rem;
  margin: 1.5rem 0;
  padding: 1rem 0;
  border-top: 2px solid var(--primary);
  border-bottom: 1px solid var(--border);
}

.figure-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.75rem;
}

.figure {
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  line-height: 1.25;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 2rem;
}

.parties {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem 2rem;
  margin-bottom: 1.5rem;
}

.parties > div {
  flex: 1 1 14rem;
}

.document table {
  width: 100%;
  border-spacing: 0;
}

.document :is(th, td) {
  padding: 0.5rem 0 0.5rem 1.25rem;
  border-bottom: 1px solid var(--border);
  vertical-align: baseline;
}

.document :is(th, td):first-child {
  width: 100%;
  padding-left: 0;
}

.document th {
  border-bottom-color: var(--input-border);
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.document th:not(.numeric) {
  text-align: start;
}

.date {
  white-space: nowrap;
}

.document tr,
.totals,
.aging {
  break-inside: avoid;
}

/* Keeps the last line with the totals, so that they never stand alone on a page. */
.totals {
  width: fit-content;
  min-width: 45%;
  margin: 0.75rem 0 0 auto;
  break-before: avoid;
}

.totals dl > div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.5rem;
  padding: 0.1875rem 0;
}

.totals dd {
  margin-left: auto;
}

.totals dl > .total {
  margin-top: 0.25rem;
  padding-top: 0.5rem;
  font-size: 1.0625rem;
  font-weight: 600;
}

.totals .total:not(:first-child) {
  border-top: 1px solid var(--border);
}

.totals > p {
  text-align: end;
}

.document-section {
  margin: 1.5rem 0 0.25rem;
  font-size: 1.0625rem;
  break-after: avoid;
}

.document-section span {
  display: block;
}

.aging {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.375rem 1rem;
  margin-top: 0.5rem;
  padding: 0.75rem 1rem;
  border-radius: var(--control-radius);
  background: var(--surface-muted);
  font-variant-numeric: tabular-nums;
}

.narrow-only {
  display: none;
}

@media print {
  :root {
    font-size: 10pt;
  }

  .document :is(th, td) {
    padding: 0.35rem 0 0.35rem 2rem;
  }
}

@media screen {
  .document {
    padding: 2rem;
    border-radius: var(--card-radius);
    background: var(--surface);
    box-shadow: var(--card-shadow);
  }
}

@media screen and (max-width: 40rem) {
  .document {
    padding: 16px;
  }

  /* The portal's header shows the title. */
  .document-title,
  .wide-only {
    display: none;
  }

  .narrow-only {
    display: revert;
  }

  .document-summary {
    margin: 0.875rem 0;
    padding: 0.875rem 0;
  }

  .document-summary > *,
  .totals,
  .aging > div {
    width: 100%;
  }

  .figure-line,
  .aging > div {
    display: flex;
    justify-content: space-between;
  }

  .figure {
    font-size: min(1.75rem, 7.5vw);
  }

  .facts {
    column-gap: 1.25rem;
  }

  .parties {
    margin-bottom: 0.75rem;
  }
}
