const FONTS = 'system-ui, -apple-system, "Segoe UI", Roboto, "Noto Sans", "Noto Sans Arabic", sans-serif';

/** Paper is white, so there is no dark theme. Nothing depends on a background, which printers leave out. */
const STYLES = `
* { box-sizing: border-box; margin: 0; }
html { color-scheme: only light; background: #fff; color: #111827; font: 14px/1.4 ${FONTS}; -webkit-text-size-adjust: 100%; }
main { overflow-wrap: anywhere; }
a { color: #2563eb; }
small, .muted, dt { color: #4b5563; }
small { display: block; font-size: .86rem; font-weight: 400; }

header { display: flex; flex-wrap: wrap; gap: 1rem 2rem; justify-content: space-between; align-items: flex-end;
  padding-bottom: 1rem; border-bottom: 2px solid #2563eb; }
header > :first-child { flex: 1 1 18rem; }
h1 { font-size: 1.7rem; line-height: 1.25; margin: .15rem 0; }
h2, .kind, thead .title { font-size: .86rem; font-weight: 700; text-transform: uppercase; letter-spacing: .06em; color: #111827; }
[dir=rtl] :is(h2, .kind, thead .title) { font-size: 1rem; letter-spacing: 0; }
[dir=rtl] :is(h1, .headline strong) { line-height: 1.7; }
h2 { break-after: avoid; margin-bottom: .25rem; }
.kind { color: #2563eb; }
.headline { text-align: end; }
.headline strong { display: block; font-size: 1.7rem; line-height: 1.25; font-variant-numeric: tabular-nums; }
section, .note, .warning, nav, dl { margin-top: 1.25rem; }
.note + .note { margin-top: .25rem; }
.warning { padding: .6rem .9rem; border: 2px solid #b91c1c; border-radius: 8px; color: #991b1b; }
.void .headline strong { text-decoration: line-through; }

table { width: 100%; border-collapse: separate; border-spacing: 0; }
tr { break-inside: avoid; }
th, td { padding: .32rem 0; padding-inline-start: .9rem; text-align: start; vertical-align: baseline; font-weight: inherit;
  border-bottom: 1px solid #e5e7eb; }
tr > :first-child { padding-inline-start: 0; }
thead th { font-size: .86rem; font-weight: 600; color: #374151; vertical-align: bottom; border-bottom-color: #111827; overflow-wrap: normal; }
/* Units stand under units in any language, so figures keep to the right even where text runs from there. */
.figure { text-align: right; width: 7rem; font-variant-numeric: tabular-nums; }
td.figure, .short { white-space: nowrap; }
.short { width: 1%; }
.periods .figure { width: 9rem; }
.total { font-weight: 700; break-before: avoid; }
.total > * { border-top: 1px solid #111827; border-bottom: 0; }

dl > div { display: flex; gap: 1rem; padding: .45rem 0; border-bottom: 1px solid #e5e7eb; }
dt { flex: 0 0 min(10rem, 36%); }
.signatures { display: flex; gap: 2.5rem; break-inside: avoid; }
.signatures > div { flex: 1; margin-top: 2.75rem; padding-top: .3rem; border-top: 1px solid #111827; max-width: 50%; }
nav { display: flex; justify-content: space-between; }
nav a { padding: .9rem 0; font-weight: 600; }
.poster { text-align: center; margin-top: 2.5rem; }
.poster p { font-size: 1.3rem; }
.poster svg { display: block; width: min(100%, 26rem); margin: 1rem auto; }

@media screen {
  main { max-width: 52rem; margin: 0 auto; padding: 16px; background: #fff; }
  .scrolls { overflow-x: auto; }
  .scrolls th[scope=row] { min-width: 6rem; }
}
@media screen and (min-width: 800px) {
  html { background: #f3f4f6; }
  main { margin: 24px auto; padding: 48px; border-radius: 4px; box-shadow: 0 1px 3px rgb(0 0 0 / .15); }
}
@media screen and (max-width: 520px) {
  table { font-size: .93rem; }
  th, td { padding-inline-start: .5rem; }
  header > * { flex-basis: 100%; }
  .headline { text-align: start; }
  .figure { width: auto; }
  .periods .figure { width: 6.6rem; }
  .short { white-space: normal; overflow-wrap: normal; min-width: 3.6rem; }
  .roomy { display: none; }
}
@media print {
  html { font-size: 9.5pt; }
  nav { display: none; }
  .appendix { break-before: page; }
  .poster p { font-size: 2rem; }
  .poster svg { width: 13cm; }
}`;

/** Every character by its number, so that no text can end the string or the style sheet. */
const cssString = (text: string) =>
  `"${[...text].map((letter) => `\\${letter.codePointAt(0)?.toString(16)} `).join('')}"`;

interface Footer {
  text: string;
  isRightToLeft: boolean;
  digits: 'decimal' | 'arabic-indic';
}

/** The paper's size is left to the printer, so the same page fits A4 and Letter. */
export function stylesWith({ text, isRightToLeft, digits }: Footer): string {
  const [start, end] = isRightToLeft ? ['right', 'left'] : ['left', 'right'];
  const look = `font: 8pt ${FONTS}; color: #4b5563;`;
  return `${STYLES}
@page {
  margin: 15mm 16mm 18mm;
  @bottom-${start} { content: ${cssString(text)}; ${look} }
  @bottom-${end} { content: counter(page, ${digits}) " / " counter(pages, ${digits}); white-space: nowrap; ${look} }
}`;
}
