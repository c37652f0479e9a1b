.trace {
  border-radius: 16px;
  background: var(--land);
}
.route {
  --line: var(--idle);
}
.approach {
  --line: var(--amber);
}
.driven {
  --line: var(--blue);
}
.pickup {
  --line: var(--pressed);
}
.destination {
  --line: var(--ink);
}
.trace polyline {
  fill: none;
  stroke: var(--line);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.trace .route {
  stroke-width: 9;
  opacity: 0.5;
}
.trace circle {
  fill: var(--line);
  stroke: white;
  stroke-width: 2;
}
.trace path {
  fill: none;
  stroke: var(--secondary);
}
.trace text {
  fill: var(--secondary);
  font-size: 14px;
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 0;
  font-size: 14px;
  list-style: none;
}
.legend li::before {
  display: inline-block;
  width: 16px;
  height: 4px;
  margin-right: 6px;
  border-radius: 6px;
  background: var(--line);
  vertical-align: middle;
  content: '';
}
.legend :is(.pickup, .destination)::before {
  width: 12px;
  height: 12px;
}
