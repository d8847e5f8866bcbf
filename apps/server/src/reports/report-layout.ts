import { TEXT_FONTS } from './typesetting.ts';

export type ReportPicture = { file: string; caption: string };
/** `fault` says what is amiss with the answer. */
export type ReportLine = { label: string; text: string; fault: string | null; pictures: ReportPicture[] };

export type ReportData = {
  language: string;
  title: string;
  subtitle: string;
  stamp: string;
  warnings: string[];
  summary: ReportLine[];
  sections: { title: string; lines: ReportLine[] }[];
  footer: string;
};

export const REPORT_LAYOUT = `
#let report = json(bytes(sys.inputs.data))
#let ink = rgb("#32288F")
#let quiet = rgb("#45475F")
#let red = rgb("#7F1D1D")
#set document(title: report.title + ", " + report.subtitle)
#set text(font: ${TEXT_FONTS}, size: 9.5pt, lang: report.language, top-edge: 0.85em, bottom-edge: -0.2em)
#set par(leading: 0.4em, spacing: 0.6em)
#set table(inset: (x: 5pt, y: 5pt), stroke: (x: none, y: 0.5pt + rgb("#C9CBDD")))
#set page(paper: "a4", margin: (x: 16mm, y: 18mm), footer: context text(7.5pt, fill: quiet)[#report.footer #h(1fr) #counter(page).display("1 / 1", both: true)])

#let picture(item) = block(breakable: false, stack(spacing: 4pt, image(item.file, height: 42mm, fit: "contain", width: 100%), text(7.5pt, fill: quiet, item.caption)))
#let answer(line) = {
  if line.text != "" { par(text(fill: ink, weight: if line.text.len() > 200 { "regular" } else { "bold" }, line.text)) }
  if line.fault != none { par(text(8.5pt, fill: red, line.fault)) }
  if line.pictures.len() > 0 { grid(columns: (56mm, 56mm), gutter: 8pt, ..line.pictures.map(picture)) }
}
#let cells(line, span) = {
  let breakable = line.pictures.len() > 2 or line.text.len() > 500 or line.text.matches("\\n").len() > 10
  (table.cell(breakable: breakable, text(fill: quiet, line.label)), table.cell(breakable: breakable, colspan: span, answer(line)))
}
#let short(line) = line.pictures.len() == 0 and line.text.clusters().len() <= 24 and measure(strong(line.text)).width < 40mm

// Two short answers in a row share a line of the page.
#let paired(lines) = {
  let at = 0
  while at < lines.len() {
    let pair = lines.slice(at, calc.min(at + 2, lines.len()))
    let shares = pair.len() == 2 and pair.all(short)
    if shares { cells(pair.first(), 1) + cells(pair.last(), 1) } else { cells(pair.first(), 3) }
    at += if shares { 2 } else { 1 }
  }
}

#block(fill: ink, width: 100%, inset: 12pt, below: 0pt, text(fill: white, grid(
  columns: (1fr, auto), gutter: 12pt, align: horizon,
  [#text(17pt, weight: "bold", report.title) \\ #text(12pt, report.subtitle)],
  box(stroke: 1pt + white, inset: (x: 8pt, y: 6pt), text(11pt, weight: "bold", report.stamp)),
)))
#for warning in report.warnings { block(fill: rgb("#FEE2E2"), width: 100%, inset: 12pt, spacing: 0pt, text(fill: red, weight: "bold", warning)) }
#block(above: 0pt, table(columns: (1fr,) * 4, fill: rgb("#F4F3FE"), ..report.summary.map(line => cells(line, 3)).flatten()))

#for section in report.sections {
  block(sticky: true, above: 14pt, below: 5pt, text(11.5pt, weight: "bold", section.title))
  context table(columns: (1fr,) * 4, ..paired(section.lines))
}
`;
