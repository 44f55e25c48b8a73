/* The colours are those of the app's src/theme/tokens.ts. */
:root {
  color-scheme: light dark;
  --primary: #facc15;
  --on-primary: #000000;
  --secondary: #173d62;
  --on-secondary: #ffffff;
  --destructive: #b91c1c;
  --background: #f5f7fa;
  --surface: #ffffff;
  --outline: #e2e8f0;
  --text: #111827;
  --text-secondary: #555f6d;
  --success: #15803d;
  --success-container: #dcfce7;
  --error: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #151618;
    --surface: #1a1b25;
    --outline: #334155;
    --text: #ffffff;
    --text-secondary: #aab2c0;
    --success: #86efac;
    --success-container: #14321f;
    --error: #fca5a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 42rem;
  margin-inline: auto;
  padding: 1rem 1rem 2rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

main,
.card {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}

h1 {
  margin-top: 1.75rem;
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.3;
}

ul {
  padding-left: 1.125rem;
}

li + li {
  margin-top: 0.5rem;
}

li::marker {
  color: var(--primary);
}

a {
  display: flex;
  align-items: center;
  min-height: 2.75rem;
  color: inherit;
  font-weight: 700;
  text-underline-offset: 0.2em;
}

a:active,
button:active {
  opacity: 0.7;
}

label {
  font-weight: 700;
}

input,
button {
  min-height: 3.25rem;
  padding: 0.5rem 1rem;
  border-radius: 0.625rem;
  font: inherit;
}

input {
  border: 1px solid var(--text-secondary);
  background: var(--background);
  color: inherit;
}

input[aria-invalid] {
  border-color: var(--error);
}

button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 1.5rem;
  margin-top: 1.5rem;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.wordmark {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  text-decoration: underline var(--primary) 0.25rem;
  text-decoration-skip-ink: none;
  text-underline-offset: 0.45rem;
}

.languages {
  display: flex;
  border: 1px solid var(--outline);
  border-radius: 2rem;
  background: var(--surface);
}

.languages a {
  justify-content: center;
  min-width: 2.75rem;
  border-radius: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}

.languages [aria-current='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.lead {
  margin-bottom: 0.5rem;
  color: var(--text-secondary);
  font-size: 1.0625rem;
}

.card {
  padding: 1.25rem;
  border: 1px solid var(--outline);
  border-radius: 0.875rem;
  background: var(--surface);
}

.operator {
  padding-bottom: 0.75rem;
  border-color: transparent;
  background: var(--secondary);
  color: var(--on-secondary);
}

.operator address {
  display: flex;
  flex-direction: column;
  font-style: normal;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.operator a {
  color: var(--primary);
}

.success {
  border-color: transparent;
  background: var(--success-container);
  color: var(--success);
}

.error {
  color: var(--error);
}

.destructive {
  background: var(--destructive);
  color: var(--on-secondary);
}

.plain {
  background: none;
  color: inherit;
}
