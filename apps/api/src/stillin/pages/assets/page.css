@font-face {
  font-family: Montserrat;
  font-weight: 500;
  font-display: swap;
  src: url("montserrat-500.woff2") format("woff2");
}

@font-face {
  font-family: Montserrat;
  font-weight: 800;
  font-display: swap;
  src: url("montserrat-800.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  --background: #f6f5f1;
  --sunken: #eceae3;
  --text: #17160f;
  --muted: #666253;
  --accent: #17733f;
  --on-accent: #ffffff;
  --highlight: #c9f26b;
  --pitch-line: rgb(255 255 255 / 8%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0e0b;
    --sunken: #28251e;
    --text: #f7f6f2;
    --muted: #aba592;
    --accent: #5fd38a;
    --on-accent: #06240f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background:
    radial-gradient(
      circle at 50% 200px,
      transparent 228px,
      var(--pitch-line) 229px 230px,
      transparent 231px
    ),
    linear-gradient(160deg, #17603a, #0b3322) #0b3322;
  font: 500 1rem/1.5 Montserrat, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: flex;
  flex-direction: column;
  max-width: 30rem;
  min-height: 100dvh;
  margin-inline: auto;
}

.hero {
  display: grid;
  flex: 1;
  gap: 12px;
  place-content: center;
  justify-items: center;
  padding: 40px 16px;
  color: #ffffff;
  text-align: center;
}

.hero p {
  color: #bbd9c6;
}

.brand {
  display: grid;
  gap: 12px;
  justify-items: center;
  margin-bottom: 20px;
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

h1 {
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.03em;
  text-wrap: balance;
}

h2 {
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.code {
  margin-top: 12px;
  user-select: all;
}

/* Inline tiles, so that a selection copies the code without line breaks. */
.code span {
  display: inline-block;
  width: min(3rem, 12.5vw);
  margin-inline: 3px;
  padding-block: 10px;
  border-radius: 14px;
  background: rgb(0 0 0 / 28%);
  color: var(--highlight);
  font-size: 1.625rem;
  font-weight: 800;
}

.sheet {
  display: grid;
  gap: 12px;
  padding: 24px 16px 32px;
  border-radius: 22px 22px 0 0;
  background: var(--background);
  color: var(--text);
}

.sheet p {
  color: var(--muted);
  font-size: 0.875rem;
}

.button {
  display: block;
  width: 100%;
  padding: 14px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: var(--sunken);
  color: var(--text);
}

.button:active {
  opacity: 0.8;
}

.button:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

@media (min-width: 32rem) {
  main {
    justify-content: center;
    padding-block: 24px;
  }

  .hero {
    flex: none;
  }

  .sheet {
    padding: 24px;
    border-radius: 22px;
  }
}
