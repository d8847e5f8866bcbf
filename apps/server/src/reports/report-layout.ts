import { TEXT_FONTS } from './typesetting.ts';

export type ReportPicture = { file: string; caption: string };
export type ReportLine = { label: string; text: string; pictures: ReportPicture[] };

export type ReportData = {
  language: string;
  title: string;
  subtitle: string;
  warning: string | null;
  sections: { title: string; lines: ReportLine[] }[];
  footer: string;
};

export const REPORT_LAYOUT = `
#let report = json(bytes(sys.inputs.data))
#let ink = rgb("#32288F")
#let quiet = rgb("#45475F")
#set document(title: report.title + ", " + report.subtitle)
#set text(font: ${TEXT_FONTS}, size: 9.5pt, lang: report.language, top-edge: 0.85em, bottom-edge: -0.2em)
#set par(leading: 0.4em)
#set page(paper: "a4", margin: (x: 18mm, y: 18mm), footer: context text(7.5pt, fill: quiet)[#report.footer #h(1fr) #counter(page).display("1 / 1", both: true)])

#block(fill: ink, width: 100%, inset: 12pt, text(fill: white)[#text(17pt, weight: "bold", report.title) \\ #text(12pt, report.subtitle)])
#if report.warning != none { block(fill: rgb("#FEE2E2"), width: 100%, inset: 10pt, text(fill: rgb("#7F1D1D"), weight: "bold", report.warning)) }

#let picture(item) = block(breakable: false)[#image(item.file, height: 40mm, fit: "contain", width: 100%) #v(-6pt) #text(7.5pt, fill: quiet, item.caption)]
#let answer(line) = {
  if line.text != "" { text(fill: ink, weight: "bold", line.text) }
  if line.pictures.len() > 0 { grid(columns: (1fr, 1fr), gutter: 6pt, ..line.pictures.map(picture)) }
}
#for section in report.sections {
  block(sticky: true, above: 14pt, below: 5pt, text(11.5pt, weight: "bold", section.title))
  table(
    columns: (1fr, 2.1fr), inset: (x: 4pt, y: 5pt), stroke: (x: none, y: 0.5pt + rgb("#C9CBDD")),
    ..section.lines.map(line => (
      table.cell(breakable: line.pictures.len() > 2 or line.text.len() > 500, text(fill: quiet, line.label)),
      table.cell(breakable: line.pictures.len() > 2 or line.text.len() > 500, answer(line)),
    )).flatten(),
  )
}
`;
