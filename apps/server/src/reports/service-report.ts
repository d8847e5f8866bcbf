import {
  answerText,
  arrivalFix,
  type Band,
  distanceM,
  type EffectSummary,
  type FieldDef,
  type Flag,
  fieldByRole,
  inLocale,
  type Language,
  LIMITS,
  listedMediaIds,
  mediaIdsOf,
  missedBand,
  pointOf,
  readReport,
  showPoint,
  type VisibleForm,
} from '@field-service/domain';
import type { JobRow, MediaRow, OutletRow } from '../database/tables.ts';
import { findMedia } from '../files/media-rows.ts';
import { readScaled } from '../files/pictures.ts';
import { findDecisions, getOutletNames } from '../jobs/job-record.ts';
import { getForm } from '../jobs/job-rows.ts';
import { visitTimeOf } from '../lifecycle/planning.ts';
import { findUnit } from '../outlets/equipment.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { REPORT_LAYOUT, type ReportData, type ReportLine, type ReportPicture } from './report-layout.ts';
import { reportWords } from './report-words.ts';
import { typeset } from './typesetting.ts';

/** Sharp enough to print at the size at which the report shows a photo. */
const PHOTO_SIDE_PX = 900;
/** Beyond this many, photos are made smaller, so that together they take no more memory than these. */
const PHOTOS_AT_FULL_SIZE = 100;

const line = (label: string, text: string, fault: string | null = null): ReportLine => ({
  label,
  text,
  fault,
  pictures: [],
});

const isFilled = ({ text, pictures }: ReportLine): boolean => text !== '' || pictures.length > 0;

/** In signs, which need no translation. */
const showBand = ({ min, max }: Band): string =>
  min === undefined ? `…\u00a0${max}` : max === undefined ? `${min}+` : `${min}\u00a0…\u00a0${max}`;

/** How far from the outlet the visit began. A pin that was moved away since must not make it look off site. */
function distanceOf(job: JobRow, form: VisibleForm, outlet: OutletRow): number | null {
  const [fix, pin] = [arrivalFix(form), pointOf(outlet)];
  if (!fix || !pin) return null;
  const metres = Math.round(distanceM(pin, fix));
  const wasOffSite = (JSON.parse(job.flags) as Flag[]).some(({ code }) => code === 'off_site');
  return metres <= LIMITS.offSiteM || wasOffSite ? metres : null;
}

/** The PDF of an approved job. */
export async function makeReport({ db, files, timeZone }: Services, job: JobRow, language: Language): Promise<Buffer> {
  if (job.status !== 'approved') throw new Refusal(409, 'not_approved', 'Only an approved job has a report.');
  const word = reportWords(language);
  const { format: when } = new Intl.DateTimeFormat(language, {
    timeZone: timeZone(),
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const form = await getForm(db, job);
  const outlet = (await findOutlet(db, job.outletId)) as OutletRow;
  const effect: EffectSummary | null = JSON.parse(job.effect ?? 'null');
  const report = readReport(job.jobType, form);
  const unit = await findUnit(db, effect?.units.at(0)?.id ?? job.equipmentId ?? '');
  const reversal = await db
    .selectFrom('effects')
    .select('reason')
    .where('jobId', '=', job.id)
    .where('state', '=', 'reversed')
    .executeTakeFirst();
  const author = await db.selectFrom('users').select('name').where('id', '=', job.assigneeId).executeTakeFirstOrThrow();
  const approval = await db
    .selectFrom('audit_log')
    .select(['position', 'hash'])
    .where('targetId', '=', job.id)
    .where('action', '=', 'job.approved')
    .orderBy('position', 'desc')
    .executeTakeFirstOrThrow();
  const media = new Map(
    (await findMedia(db, listedMediaIds(form.fields, form.answers))).map((item) => [item.id, item]),
  );
  const outletNames = await getOutletNames(db, form.steps, [form.answers]);
  const side = Math.floor(PHOTO_SIDE_PX * Math.min(1, Math.sqrt(PHOTOS_AT_FULL_SIZE / media.size)));
  const pictures = new Map<string, Buffer>();

  async function lineOf(field: FieldDef): Promise<ReportLine> {
    const value = form.answers[field.key];
    const words =
      field.kind === 'outlet'
        ? outletNames[String(value)]
        : value === true
          ? word('ticked')
          : answerText(field, value, language);
    const texts = words ? [words] : [];
    const shown: ReportPicture[] = [];
    for (const [index, id] of mediaIdsOf(field, value).entries()) {
      const item = media.get(id) as MediaRow;
      const place = pointOf(item);
      const caption = [
        field.kind === 'before_after' && word(index === 0 ? 'before' : 'after'),
        when(item.capturedAt),
        place && showPoint(place),
      ]
        .filter(Boolean)
        .join('\n');
      const picture = item.kind === 'voice' ? null : await readScaled(files, item, side);
      if (picture) {
        const file = `${pictures.size}.jpg`;
        pictures.set(file, picture);
        shown.push({ file, caption });
      } else {
        texts.push(`${word(item.kind === 'voice' ? 'voice' : 'unreadable')}\n${caption}`);
      }
    }
    const band = missedBand(field, form.answers);
    const fault = band ? `${word('healthy')}: ${showBand(band)}` : null;
    return { label: inLocale(field.label, language), text: texts.join('\n'), fault, pictures: shown };
  }

  const decisions = (await findDecisions(db, job.id)).filter(({ round }) => round >= job.firstRound);
  const signed = ({ reviewerName, decidedAt }: (typeof decisions)[number]): string =>
    `${reviewerName} · ${when(decidedAt)}`;
  const metres = distanceOf(job, form, outlet);
  // A verdict such as "None" or "B" means something only beside its question.
  const verdict = report.failure ? undefined : fieldByRole(form, 'verdict');
  const summary = [
    line(word('outlet'), `${outlet.name} (${outlet.code})`),
    line(word('address'), outlet.addressText),
    line(word('unit'), [report.serial ?? unit?.serial, unit?.model].filter(Boolean).join(', ')),
    line(word('newUnit'), [report.newSerial, report.newSerial && report.model].filter(Boolean).join(', ')),
    line(
      verdict ? inLocale(verdict.label, language) : word('result'),
      report.result ? inLocale(report.result, language) : '',
    ),
    line(word('technician'), author.name),
    line(word('time'), when(visitTimeOf(job, form))),
    ...(metres === null
      ? []
      : [line(word('distance'), `${metres} m`, metres > LIMITS.offSiteM ? word('offSite') : null)]),
    ...decisions.slice(-1).map((last) => line(word('approved'), signed(last))),
  ];

  const sections: ReportData['sections'] = [];
  for (const step of form.steps)
    sections.push({
      title: inLocale(step.title, language),
      lines: (await Promise.all(step.fields.map(lineOf))).filter(isFilled),
    });
  sections.push({
    title: word('decision'),
    lines: [
      ...decisions.map((given) => line(word(given.decision), `${signed(given)}\n${given.remark}`.trim())),
      line(word('void'), reversal?.reason ?? ''),
      line(`${word('chain')} #${approval.position}`, approval.hash.replace(/.{32}(?=.)/, '$&\n')),
    ].filter(isFilled),
  });
  const data: ReportData = {
    language,
    title: word('title'),
    subtitle: word(job.jobType),
    stamp: word(reversal ? 'void' : 'approved'),
    warnings: [reversal && word('reversed'), report.failure && word('failed')].filter(
      (warning) => typeof warning === 'string',
    ),
    summary: summary.filter(isFilled),
    sections: sections.filter(({ lines }) => lines.length > 0),
    // On every page, so that none can pass for part of a standing report.
    footer: [outlet.code, job.id, reversal && word('void')].filter(Boolean).join(' · '),
  };
  return typeset(REPORT_LAYOUT, data, pictures);
}
