import { JOB_TYPES, type JobType, PublishedForm } from '@field-service/domain';
import { useParams } from 'react-router';
import * as v from 'valibot';
import { useApi, useTemplates } from '../api/queries.ts';
import { DeadEnd } from '../ui/dead-end.tsx';
import { Loaded, Page } from '../ui/page.tsx';
import { JOB_TYPE_NAMES } from '../ui/wording.ts';
import { FormEditor } from './form-editor.tsx';
import { useStoredDrafts } from './stored-drafts.ts';

function LatestForm({ jobType }: { jobType: JobType }) {
  const all = useTemplates();
  const versions = all.data?.filter((template) => template.jobType === jobType);
  const latest = useApi(PublishedForm, versions?.[0] ? `/api/templates/${versions[0].id}` : null);
  const drafts = useStoredDrafts();
  const title = `${JOB_TYPE_NAMES[jobType]} form`;
  if (!versions || !drafts.data || (versions.length > 0 && !latest.data))
    return (
      <Page title={title}>
        <Loaded<unknown> query={!versions ? all : !drafts.data ? drafts : latest}>{() => null}</Loaded>
      </Page>
    );
  return (
    <FormEditor
      title={title}
      jobType={jobType}
      versions={versions}
      published={{ basedOn: latest.data?.version ?? 0, steps: latest.data?.steps ?? [] }}
    />
  );
}

export function FormPage() {
  const { jobType } = useParams();
  return v.is(v.picklist(JOB_TYPES), jobType) ? <LatestForm key={jobType} jobType={jobType} /> : <DeadEnd />;
}
