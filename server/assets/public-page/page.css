@font-face {
  font-family: Cairo;
  font-weight: 400;
  font-display: swap;
  src: url('Cairo-Regular.ttf') format('truetype');
}

@font-face {
  font-family: Cairo;
  font-weight: 700;
  font-display: swap;
  src: url('Cairo-Bold.ttf') format('truetype');
}

:root {
  --accent: #23a2a4;
  --primary: #00777a;
  --background: #e4f1ef;
  --surface: #ffffff;
  --surface-tint: #e9f5f6;
  --text: #191919;
  --text-secondary: #666666;
  --border: #e0e0e0;
  --warning: #a34f00;
  --warning-fill: #fef2e6;
  /* Centres a 64rem column, and leaves 1rem on a narrow screen. */
  --page-margin: max(1rem, (100% - 64rem) / 2);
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
  font:
    1rem/1.7 Cairo,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1 {
  font-size: clamp(1.625rem, 4vw, 2.5rem);
  line-height: 1.4;
}

h2 {
  font-size: 1.25rem;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

a:active {
  opacity: 0.7;
}

a:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.preview-note {
  padding: 0.375rem 1rem;
  background: var(--warning-fill);
  color: var(--warning);
  font-size: 0.875rem;
  text-align: center;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0.5rem var(--page-margin);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  color: var(--primary);
  font-size: 1.125rem;
  font-weight: 700;
}

.language {
  padding: 0.5rem 1rem;
  border: 1px solid var(--border);
  border-radius: 999px;
}

.hero {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 1rem;
  padding: 2rem var(--page-margin) 4rem;
  background: var(--primary);
  color: var(--surface);
  text-align: center;
}

.portrait {
  flex: none;
  width: 9rem;
  height: 9rem;
  border: 4px solid var(--surface);
  border-radius: 50%;
  background: var(--surface-tint);
  object-fit: cover;
}

.tagline {
  font-size: 1.125rem;
}

.button {
  display: grid;
  place-items: center;
  min-height: 3rem;
  padding: 0.25rem 1.5rem;
  border: 1px solid var(--accent);
  border-radius: 8px;
  background: var(--surface);
  white-space: nowrap;
}

.button.filled {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--surface);
}

.columns,
.details,
.card {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}

.columns {
  margin-top: -2rem;
  padding-inline: var(--page-margin);
}

.card {
  padding: 1rem 1.25rem 1.25rem;
  border-radius: 10px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 12%);
}

.bio {
  white-space: pre-line;
  /* Gives each paragraph of a bilingual bio its own direction. */
  unicode-bidi: plaintext;
}

.skills {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  padding: 0;
  list-style: none;
}

.skills li {
  padding: 0.25rem 0.875rem;
  border-radius: 1.25rem;
  background: var(--surface-tint);
  color: var(--primary);
}

.case {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.5rem;
  margin-bottom: 0.5rem;
}

.case figcaption {
  grid-column: 1 / -1;
}

.case-photo {
  position: relative;
}

.case-photo img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 8px;
  background: var(--surface-tint);
  object-fit: cover;
}

.case-photo span {
  position: absolute;
  top: 0.375rem;
  inset-inline-start: 0.375rem;
  padding-inline: 0.5rem;
  border-radius: 4px;
  background: var(--surface);
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 700;
}

.clinics {
  scroll-margin-top: 1rem;
}

.clinics:target {
  outline: 3px solid var(--accent);
}

.clinic {
  padding-block: 0.75rem 0.25rem;
  border-top: 1px solid var(--border);
}

.clinic address {
  color: var(--text-secondary);
  font-style: normal;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-top: 0.75rem;
}

.actions .button {
  flex: 1;
}

.note,
.site-footer {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.site-footer {
  padding: 1.5rem 1rem;
  text-align: center;
}

.not-found {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.75rem;
  padding: 2rem 1rem;
  text-align: center;
}

.legal {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  width: min(100%, 48rem);
  margin-inline: auto;
  padding: 1.5rem 1rem 0;
}

.legal :is(ul, ol) {
  display: grid;
  gap: 0.5rem;
  padding-inline-start: 1.25rem;
}

@media (min-width: 52rem) {
  .hero {
    flex-direction: row;
    gap: 2rem;
    padding-block: 3rem 5rem;
    text-align: start;
  }

  .hero .button {
    margin-inline-start: auto;
  }

  .columns {
    flex-direction: row;
    align-items: flex-start;
    gap: 1rem;
  }

  .details {
    flex: 2;
    gap: 1rem;
  }

  .clinics {
    position: sticky;
    top: 1rem;
    flex: 1;
  }
}
