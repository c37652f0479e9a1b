.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: white;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.heading > .buttons {
  margin-left: auto;
}
.heading > p {
  flex: 100%;
  color: var(--secondary);
}
.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: start;
  gap: 20px;
}
.columns.aside {
  grid-template-columns: minmax(0, 1fr) 300px;
}

.pills {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 4px;
}
.pill {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 12px;
  font-size: 12px;
  line-height: 16px;
  font-weight: 600;
  white-space: nowrap;
}
.pill.green {
  background: var(--green-tint);
  color: var(--green-text);
}
.pill.amber {
  background: var(--amber-tint);
  color: var(--amber-text);
}
.pill.red {
  background: var(--red-tint);
  color: var(--red-text);
}
.pill.blue {
  background: var(--blue-tint);
  color: var(--blue);
}
.pill.grey {
  background: var(--border);
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
  line-height: 20px;
}
th {
  padding: 0 12px 8px;
  color: var(--secondary);
  font-size: 12px;
  text-align: start;
  overflow-wrap: normal;
}
td {
  min-width: 120px;
  padding: 12px;
  border-top: 1px solid var(--border);
}
:is(th, td):first-child {
  padding-left: 0;
}
:is(th, td):last-child {
  padding-right: 0;
}
td:is(.short, .figure) {
  white-space: nowrap;
}
.figure,
.facts dd {
  text-align: end;
  font-variant-numeric: tabular-nums;
}
.details {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 0;
  list-style: none;
}
.details span,
.facts dt,
.empty {
  color: var(--secondary);
}

.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 6px 0;
}
.facts > div + div {
  border-top: 1px solid var(--border);
}
.facts dt {
  flex: none;
  max-width: 60%;
}
.empty {
  padding: 16px 0;
  text-align: center;
}
.command {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px 12px;
}
.command h3 {
  grid-column: 1 / -1;
}
.command code {
  padding: 12px;
  border-radius: 12px;
  background: var(--muted);
  font-size: 13px;
  line-height: 20px;
}
.skeleton {
  height: 120px;
  border-radius: 16px;
  background: repeating-linear-gradient(var(--border) 0 32px, transparent 32px 44px);
  opacity: 0.6;
}
.failure {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--red-tint);
  color: var(--red-text);
  font-weight: 600;
}
blockquote {
  display: grid;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--amber-tint);
}

.sample {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--muted);
  font-size: 14px;
}
.sample input {
  font-size: 16px;
}
.sample dd {
  font-weight: 600;
}
.sample small {
  font-weight: 400;
}
.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.photo {
  display: grid;
  justify-items: center;
  gap: 16px;
}
.photo > :first-child {
  display: grid;
  place-items: center;
  width: 160px;
  height: 160px;
  border-radius: 50%;
  background: var(--muted);
  color: var(--secondary);
  object-fit: cover;
}
.photo .buttons {
  justify-content: center;
}

@media (width < 1100px) {
  .columns,
  .columns.aside {
    grid-template-columns: minmax(0, 1fr);
  }
  td {
    min-width: 88px;
    padding-inline: 8px;
  }
  th {
    padding-inline: 8px;
  }
}

@media (width < 720px) {
  h1 {
    font-size: 22px;
    line-height: 28px;
  }
  h2 {
    font-size: 16px;
    line-height: 24px;
  }
  .chips {
    flex-wrap: nowrap;
    overflow-x: auto;
    padding: 4px;
    white-space: nowrap;
  }
  .chips button {
    flex: none;
  }
  .card {
    padding: 16px;
  }
  .heading > .buttons {
    flex: 100%;
    order: 1;
  }
  thead {
    display: none;
  }
  table,
  tbody,
  tr {
    display: block;
  }
  tr + tr {
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--border);
  }
  tr > td:is(td, .figure) {
    display: grid;
    grid-template-columns: 96px minmax(0, 1fr);
    align-items: baseline;
    gap: 8px;
    padding: 4px 0;
    border: 0;
    text-align: start;
    white-space: normal;
  }
  tr > td:has(> div:empty):is(td, .figure) {
    display: none;
  }
  td::before {
    color: var(--secondary);
    content: attr(data-title);
  }
}

.call-state,
.call-names {
  display: grid;
  justify-items: start;
  gap: 4px;
}
td code,
.call-names code {
  font-size: 12px;
  overflow-wrap: anywhere;
  user-select: all;
}
