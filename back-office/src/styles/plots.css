.plot {
  min-width: 0;
  margin: 0;
}
.plot figcaption {
  font-size: 14px;
  font-weight: 600;
}
.plot small,
.legend {
  color: var(--secondary);
  font-size: 12px;
  white-space: nowrap;
}
.bars {
  display: flex;
  gap: 2px;
  border-top: 1px dashed var(--border);
}
.bars > div {
  flex: 1;
  min-width: 0;
}
.bars small {
  display: flex;
  justify-content: center;
}
.pile {
  display: flex;
  flex-direction: column-reverse;
  height: 120px;
  border-bottom: 1px solid var(--idle);
}
.bars > div:hover .pile {
  background: var(--muted);
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 0;
  list-style: none;
}
.legend i {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 2px;
}
.plot i.green {
  background: var(--pressed);
}
.plot i.grey {
  background: var(--border);
}
.plot i.amber {
  background: var(--amber);
}
.plot i.blue {
  background: var(--blue);
}
.plot i.red {
  background: var(--danger);
}
