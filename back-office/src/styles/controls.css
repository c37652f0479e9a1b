button,
input,
select {
  color: inherit;
  font: inherit;
}
button,
.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 20px;
  border: 1px solid var(--ink);
  border-radius: 16px;
  background: white;
  color: var(--ink);
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}
:is(button, .button):is(:hover, :active) {
  background: var(--muted);
}
:is(button, .button).main {
  border-color: transparent;
  background: var(--action);
}
:is(button, .button).main:is(:hover, :active) {
  background: var(--pressed);
}
button.danger {
  border-color: var(--danger);
  color: var(--red-text);
}
button.quiet {
  padding-inline: 16px;
  border-color: transparent;
  background: none;
  color: var(--secondary);
}
button.more {
  align-self: center;
}
[aria-disabled='true'],
[aria-busy='true'] {
  opacity: 0.6;
  cursor: progress;
}
.button input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.buttons:empty {
  display: none;
}

input:not([type='checkbox'], [type='radio'], [type='file']),
select {
  width: 100%;
  min-width: 0;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--idle);
  border-radius: 12px;
  background: white;
}
.field input[readonly] {
  border-color: var(--border);
  background: var(--muted);
}
.field :is(input, select)[aria-invalid='true'] {
  border: 2px solid var(--danger);
}
input::placeholder {
  color: var(--secondary);
}

form {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(170px, 30%), 1fr));
  gap: 16px;
}
.field {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.fields > .wide {
  grid-column: 1 / -1;
}
.field.row {
  display: grid;
  justify-items: start;
  gap: 12px;
  padding: 8px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.field.row > legend {
  margin: 0;
  padding: 0 4px;
}
.field.row > .fields {
  width: 100%;
}
.field.adding {
  display: grid;
  justify-items: start;
}
.field > :is(label, legend) {
  display: block;
  margin-bottom: 4px;
  padding: 0;
  font-size: 14px;
  line-height: 20px;
  font-weight: 600;
}
.field small:not(:empty) {
  margin-top: 4px;
}
.problem {
  color: var(--red-text);
  font-weight: 600;
}

.choices,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choices label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 16px 4px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}
.choices label:has(:checked) {
  border-color: var(--pressed);
  background: var(--green-tint);
}
.choices input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--green-text);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
}
.filters form {
  flex: 0 1 440px;
  flex-flow: row wrap;
  gap: 8px;
}
.filters input {
  flex: 1 1 280px;
}
.chips button {
  padding-inline: 12px;
  min-width: 56px;
  border-color: var(--border);
  border-radius: 22px;
  font-size: 14px;
}
.chips button[aria-pressed='true'] {
  background: var(--ink);
  color: white;
}

dialog {
  width: min(520px, 100vw - 24px);
  max-width: none;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color: inherit;
  box-shadow: var(--floating);
  text-align: start;
}
dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
dialog::backdrop {
  background: rgb(11 17 27 / 45%);
}
dialog > p:focus-visible {
  outline: 0;
}
