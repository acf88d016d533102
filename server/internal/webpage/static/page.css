/* The colours are the app's theme tokens. */
:root {
  color-scheme: light dark;
  --background: #f6f2ea;
  --surface: #ffffff;
  --border: #e3ddce;
  --text: #211f2a;
  --text-muted: #635f70;
  --accent: #b8325f;
  --on-accent: #ffffff;
  --danger: #b3323a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14121a;
    --surface: #1c1a24;
    --border: #2d2b38;
    --text: #f2ede2;
    --text-muted: #a39eb0;
    --accent: #f08fa8;
    --on-accent: #1a1016;
    --danger: #f07c78;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  max-width: 42rem;
  margin: 0 auto;
  padding: 16px 14px 28px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:lang(ja) :is(p, li) {
  line-height: 1.8;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

h1,
.wordmark {
  font-family: ui-rounded, system-ui, sans-serif;
  font-weight: 800;
  line-height: 1.25;
}

h1 {
  margin: 20px 0 12px;
  font-size: 1.625rem;
}

h2 {
  margin: 0 0 6px;
  font-size: 1.0625rem;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.375rem;
}

.wordmark img {
  width: 34px;
  height: 34px;
  border-radius: 10px;
}

.lead {
  margin: 0 0 18px;
  color: var(--text-muted);
}

section {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

section :is(p, ul) {
  margin: 8px 0 0;
}

section ul {
  padding-left: 1.2em;
}

section li + li {
  margin-top: 8px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}

nav a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.prompt {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 0 10px;
  text-align: center;
}

.prompt-message {
  margin: auto 0;
  padding: 24px 0;
}

.prompt :is(h1, p) {
  text-wrap: balance;
  word-break: auto-phrase;
}

.prompt svg {
  width: 96px;
  height: 96px;
  padding: 26px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--accent) 14%, transparent);
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.prompt [role="alert"] {
  color: var(--danger);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 8px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:is(:active, :disabled) {
  opacity: 0.65;
}

.button.secondary {
  background: none;
  color: var(--text-muted);
}
