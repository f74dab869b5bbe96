/* Styles shared by every public page. The colours are the app's design tokens. */

:root {
  --background: #f9fafb;
  --surface: #ffffff;
  --surface-muted: #f1f4f7;
  --border: #e5e7eb;
  --text: #111827;
  --text-secondary: #566171;
  --header: #0a3d62;
  --overline: #bcd3e5;
  --primary: #0a3d62;
  --on-primary: #ffffff;
  --primary-tint: #e6eff6;
  --link: #1668b0;
  --accent: #f97316;
  --show-bowl: linear-gradient(135deg, #2c8ad6, #1868b4 55%, #0e4a8c);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a131c;
    --surface: #13212e;
    --surface-muted: #1c2e3e;
    --border: #263a4c;
    --text: #f1f5f9;
    --text-secondary: #a5b5c5;
    --header: #0c2c45;
    --overline: #a9c6dd;
    --primary: #8cc8f5;
    --on-primary: #06233a;
    --primary-tint: #173650;
    --link: #8cc8f5;
    --accent: #fb923c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font: 400 1rem/1.4 -apple-system, Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 2rem;
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
}

a {
  color: var(--link);
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 60rem;
  margin-inline: auto;
  padding: 16px;
}

main.container {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}

.page-header {
  background:
    repeating-radial-gradient(circle at 88% 30%, #0000 0 43px, #ffffff12 43px 44px) right / 28rem 100% no-repeat,
    var(--header);
  color: #ffffff;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: 1.1px;
  text-transform: uppercase;
}

.brand:not(:last-child) {
  margin-bottom: 24px;
}

.page-footer {
  padding-block: 8px 24px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

.overline {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 1.1px;
  text-transform: uppercase;
}

.page-header .overline,
.page-header .secondary {
  color: var(--overline);
}

.secondary {
  color: var(--text-secondary);
}

.card {
  display: block;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 2px #0a3d620d;
  color: inherit;
  text-decoration: none;
}

.card-body {
  padding: 12px;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(10rem, 45%), 1fr));
  gap: 12px;
  padding: 0;
  list-style: none;
}

.photo {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 1;
  background: var(--show-bowl);
  object-fit: cover;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}

.facts dd {
  font-size: 1.125rem;
  font-weight: 700;
}

.pill {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 500;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 24px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}

.button:active,
a.card:active {
  opacity: 0.8;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 40px 24px;
  text-align: center;
}

.empty-state h1 {
  font-size: 1.5rem;
}
