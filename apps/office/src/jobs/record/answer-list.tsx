import {
  type Answers,
  answerText,
  changedFields,
  type FieldDef,
  type JobRecord,
  mediaIdsOf,
  visibleForm,
} from '@field-service/domain';
import { Group, Text, Title } from '@mantine/core';
import { Fragment } from 'react';
import { Fact, Row } from '../../ui/section.tsx';
import { Evidence } from './evidence.tsx';

function Answer({ job, field, value }: { job: JobRecord; field: FieldDef; value: unknown }) {
  const files = mediaIdsOf(field, value);
  const words =
    field.kind === 'outlet'
      ? job.outletNames[String(value)]
      : value === true
        ? 'Ticked'
        : answerText(field, value, 'en');
  if (!words && files.length === 0)
    return (
      <Text size="sm" c="dimmed">
        {field.kind === 'checkbox' ? 'Not ticked' : 'Not answered'}
      </Text>
    );
  return (
    <>
      <div className={field.kind === 'gps' || field.input === 'scan' ? 'written code' : 'written'}>{words}</div>
      <Group align="flex-start" gap={12}>
        {files.map((id) => (
          <Evidence key={id} file={job.evidence[id]} label={field.label.en} />
        ))}
      </Group>
    </>
  );
}

/** One set of answers to a job's form. With `earlier`, each that has changed shows what it was. */
export function AnswerList({ job, answers, earlier }: { job: JobRecord; answers: Answers; earlier?: Answers }) {
  if (Object.keys(answers).length === 0)
    return (
      <Row>
        {job.lateWork.length > 0
          ? 'None. What has arrived is under Late work.'
          : 'No answer has arrived from the phone.'}
      </Row>
    );
  const form = visibleForm(job.steps, answers);
  const changed = earlier ? changedFields(form, earlier) : [];
  return form.steps.map((step) => (
    <Fragment key={step.id}>
      <Title order={3} size={14} className="row" bg="var(--wash)">
        {step.title.en}
      </Title>
      <dl>
        {step.fields.map((field) => (
          <Fact key={field.key} label={field.label.en}>
            <Answer job={job} field={field} value={form.answers[field.key]} />
            {changed.includes(field.key) && (
              <>
                <Text size="sm" fw={600} mt={8}>
                  Before the return
                </Text>
                <Answer job={job} field={field} value={earlier?.[field.key]} />
              </>
            )}
          </Fact>
        ))}
      </dl>
    </Fragment>
  ));
}

export const fieldOf = (job: JobRecord, key: string | null): FieldDef | undefined =>
  job.steps.flatMap((step) => step.fields).find((field) => field.key === key);
