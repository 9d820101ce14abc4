:root {
  color-scheme: dark;
  --background: #0a0a0f;
  --surface: #13131a;
  --card: #1c1c26;
  --control: #242432;
  --divider: #ffffff14;
  --outline: #ffffff24;
  --text: #f0efe8;
  --secondary-text: #a9a7b1;
  --accent: #c9a84c;
  --accent-bright: #e8c76b;
  --on-accent: #15110a;
  --success: #34c97e;
  --danger: #f08080;
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--accent-bright);
  outline-offset: 2px;
}
body {
  max-width: 1180px;
  margin: auto;
  padding: 32px 20px 96px;
  background: var(--background);
  color: var(--text);
  font:
    500 14px/1.45 Montserrat,
    system-ui,
    sans-serif;
  accent-color: var(--accent-bright);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px 32px;
  margin-bottom: 24px;
}
h1,
#current-time {
  font-size: 30px;
  font-weight: 800;
  letter-spacing: -1px;
}
h2,
.overline {
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1.4px;
  text-transform: uppercase;
}
.clock {
  margin-left: auto;
  color: var(--accent-bright);
  font-variant-numeric: tabular-nums;
  text-align: right;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 16px;
}
.column,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.card {
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: linear-gradient(var(--card), var(--surface));
}
.hint,
label,
ul:empty::before {
  color: var(--secondary-text);
  font-size: 13px;
}
.fields,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.fields label {
  flex: 1 1 160px;
}
label {
  display: grid;
  gap: 4px;
}
label.checkbox {
  display: flex;
  align-items: center;
  padding: 12px;
}
input:not([type='checkbox']),
select,
button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--control);
  color: var(--text);
  font: inherit;
}
input:not([type='checkbox']),
select {
  width: 100%;
}
button {
  border-radius: 30px;
  font-size: 13px;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  transform: scale(0.96);
}
button.primary {
  padding: 0 20px;
  border: 0;
  background: linear-gradient(90deg, var(--accent), var(--accent-bright));
  color: var(--on-accent);
}
ul {
  max-height: 380px;
  padding: 0;
  overflow-y: auto;
}
ul:empty::before {
  content: attr(data-empty-text);
}
li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
}
li + li {
  border-top: 1px solid var(--divider);
}
li div {
  flex: 1;
  overflow-wrap: anywhere;
}
.pill {
  padding: 4px 10px;
  border-radius: 30px;
  background: color-mix(in srgb, currentColor 15%, transparent);
  color: var(--accent-bright);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.pill[data-label='triggered'] {
  color: var(--success);
}
#result:not(:empty) {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 12px 20px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--control);
  translate: -50%;
}
#result.error {
  border-color: var(--danger);
  color: var(--danger);
}
