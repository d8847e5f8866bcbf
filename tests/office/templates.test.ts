import { checkTemplate, JOB_TYPES } from '@field-service/domain';
import { SHORT_FORM, STARTER_FORMS } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { useOffice } from './office.ts';

const withField = (field) => [
  ...SHORT_FORM,
  {
    id: 'more',
    title: { en: 'More' },
    fields: [{ key: 'extra', kind: 'text', label: { en: 'Extra' }, required: false, ...field }],
  },
];

test.each(JOB_TYPES)(
  'the %s starter passes the checks, and publishing it unchanged makes no version',
  async (jobType) => {
    expect(checkTemplate(jobType, STARTER_FORMS[jobType])).toEqual([]);
    const { server, call } = await useOffice();
    const { id, version } = await server.publish(jobType, STARTER_FORMS[jobType]);
    const { steps } = (await call(`/templates/${id}`)).body;
    expect((await call('/templates', { jobType, basedOn: version, steps })).body).toEqual({ id });
  },
);

test('a form that could not be filled in or acted on is refused, with its place', async () => {
  const { call } = await useOffice();
  for (const [field, message] of [
    [{ key: 'volts' }, 'More: Extra. The key "volts" is used twice.'],
    [{ label: { en: '' } }, 'Step 3, field 1. Its label needs English text.'],
    [{ kind: 'choice' }, 'More: Extra. It needs at least one option.'],
    [{ min: 5, max: 2 }, 'lower limit lies above'],
    [{ showIf: { any: [{ all: [{ field: 'later', above: 1 }] }] } }, '"later", which is not an earlier field'],
    [{ showIf: { any: [] } }, 'a group with no condition'],
    [{ role: 'destination' }, 'needs a field of the kind outlet'],
    [{ kind: 'choice', role: 'verdict', options: ['working'] }, 'needs_workshop, needs_replacement'],
  ])
    expect(await call('/templates', { jobType: 'amc', basedOn: 1, steps: withField(field) })).toEqual({
      status: 400,
      body: { error: 'invalid', message: expect.stringContaining(message) },
    });
  expect((await call('/templates')).body).toHaveLength(1);
});

test("a new version leaves older jobs alone, and never overwrites a colleague's unseen", async () => {
  const { server, call } = await useOffice();
  const jobId = await server.addJob(await server.addUser('technician'), await server.addOutlet());
  const publish = (field) => call('/templates', { jobType: 'amc', basedOn: 1, steps: withField(field) });
  const { id } = (await publish({})).body;
  expect((await publish({})).body).toEqual({ id });
  expect((await publish({ required: true })).body.error).toBe('newer_version');
  expect((await call('/templates')).body).toMatchObject([{ id, version: 2 }, { version: 1 }]);
  expect((await call(`/jobs/${jobId}`)).body).toMatchObject({ templateVersion: 1, steps: SHORT_FORM });
});
