import type { EffectSummary, FieldDef, Language } from '@field-service/domain';
import { answerText, inLocale, listedMediaIds, mediaIdsOf, pointOf, showPoint } from '@field-service/domain';
import type { JobRow, MediaRow, OutletRow } from '../database/tables.ts';
import { readScaled } from '../files/downloads.ts';
import { findMedia } from '../files/media-rows.ts';
import { findDecisions, getOutletNames } from '../jobs/job-record.ts';
import { getForm } from '../jobs/job-rows.ts';
import { visitTimeOf } from '../lifecycle/planning.ts';
import { findUnit } from '../outlets/equipment.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import type { ReportData, ReportLine, ReportPicture } from './report-layout.ts';
import { REPORT_LAYOUT } from './report-layout.ts';
import { reportWords } from './report-words.ts';
import { typeset } from './typesetting.ts';

/** Sharp enough to print at the size at which the report shows a photo. */
const PHOTO_SIDE_PX = 900;

/** The PDF of an approved job. */
export async function makeReport({ db, files, settings }: Services, job: JobRow, language: Language): Promise<Buffer> {
  if (job.status !== 'approved') throw new Refusal(409, 'not_approved', 'Only an approved job has a report.');
  const word = reportWords(language);
  const { format: when } = new Intl.DateTimeFormat(language, {
    timeZone: settings.TIME_ZONE,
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
  const unit = await findUnit(db, effect?.units.at(0)?.id ?? job.equipmentId ?? '');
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
  const pictures = new Map<string, Buffer>();
  const line = (label: string, text: string): ReportLine => ({ label, text, pictures: [] });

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
      const picture = item.kind === 'voice' ? null : await readScaled(files, item.remoteKey, PHOTO_SIDE_PX);
      if (picture) {
        pictures.set(`${id}.jpg`, picture);
        shown.push({ file: `${id}.jpg`, caption });
      } else {
        texts.push(`${word(item.kind === 'voice' ? 'voice' : 'unreadable')}\n${caption}`);
      }
    }
    return { label: inLocale(field.label, language), text: texts.join('\n'), pictures: shown };
  }

  const sections: ReportData['sections'] = [
    {
      title: word('visit'),
      lines: [
        line(word('outlet'), `${outlet.name} (${outlet.code})`),
        line(word('address'), outlet.addressText),
        line(word('unit'), [unit?.serial, unit?.model].filter(Boolean).join(', ')),
        line(word('technician'), author.name),
        line(word('time'), when(visitTimeOf(job, form))),
      ],
    },
  ];
  for (const step of form.steps)
    sections.push({ title: inLocale(step.title, language), lines: await Promise.all(step.fields.map(lineOf)) });
  const decisions = (await findDecisions(db, job.id)).filter(({ round }) => round >= job.firstRound);
  sections.push({
    title: word('decision'),
    lines: [
      ...decisions.map(({ decision, reviewerName, decidedAt, remark }) =>
        line(word(decision), `${reviewerName} · ${when(decidedAt)}\n${remark}`.trim()),
      ),
      line(`${word('chain')} #${approval.position}`, approval.hash.replace(/.{32}(?=.)/, '$&\n')),
    ],
  });
  const data: ReportData = {
    language,
    title: word('title'),
    subtitle: `${word(job.jobType)} · ${outlet.name}`,
    warning: effect?.state === 'reversed' ? word('reversed') : null,
    sections: sections
      .map(({ title, lines }) => ({
        title,
        lines: lines.filter(({ text, pictures: shown }) => text || shown.length > 0),
      }))
      .filter(({ lines }) => lines.length > 0),
    footer: job.id,
  };
  return typeset(REPORT_LAYOUT, data, pictures);
}
