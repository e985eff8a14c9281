:root {
  color-scheme: dark light;
  --background: #191919;
  --bar: #232323;
  --card: #2a2a2a;
  --border: #3c3c3c;
  --foreground: #ffffff;
  --muted: #a9a9a9;
  --accent-text: #ff8a50;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #f5f3f0;
    --bar: #ffffff;
    --card: #ffffff;
    --border: #dedad4;
    --foreground: #1c1c1c;
    --muted: #5f5f5f;
    --accent-text: #b8420b;
  }
}
body {
  margin: 0;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.6 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main,
nav {
  padding: 8px max(16px, 50% - 21rem);
}
header {
  display: flex;
  justify-content: space-between;
  background: var(--bar);
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: 24px;
  border-top: 1px solid var(--border);
}
a {
  color: var(--accent-text);
  font-weight: 600;
}
header a,
nav a,
.button {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  text-decoration: none;
}
.brand {
  color: inherit;
  font-size: 1.25rem;
  font-weight: 800;
}
.button {
  padding: 2px 20px;
  border-radius: 12px;
  background: #eb5f1c;
  color: #191919;
  font-weight: 700;
}
.overline,
dt {
  margin: 16px 0 0;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
h1 {
  margin: 4px 0 12px;
  font-size: 1.6rem;
  font-weight: 800;
  line-height: 1.25;
}
h2 {
  margin: 24px 0 4px;
  font-size: 1.1rem;
}
p,
ul,
ol {
  margin: 8px 0;
}
ul,
ol {
  padding-left: 22px;
}
dl {
  padding: 0 16px 16px;
  border: 1px solid var(--border);
  border-radius: 15px;
  background: var(--card);
}
dd {
  margin: 0;
}
