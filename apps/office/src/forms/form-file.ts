import { checkTemplate, type JobType, type Step, Steps } from '@field-service/domain';
import * as v from 'valibot';
import { saveFile } from '../ui/save-file.ts';

const FormFile = v.pipe(v.string(), v.parseJson(), v.object({ steps: v.unknown() }));

export function saveForm(jobType: JobType, version: number | 'draft', steps: Step[]): void {
  saveFile(new File([JSON.stringify({ jobType, steps }, null, 2)], `${jobType}-${version}.json`));
}

/** A file needs only the right shape. Its other faults can be mended in the editor. */
export async function readForm(jobType: JobType, file: File): Promise<Step[]> {
  const parsed = v.safeParse(FormFile, await file.text());
  if (!parsed.success) throw new Error(`${file.name} is not a form. It must be JSON with "steps", as an export is.`);
  const steps = v.safeParse(Steps, parsed.output.steps);
  if (steps.success) return steps.output;
  const [fault] = checkTemplate(jobType, parsed.output.steps);
  throw new Error(`${file.name} cannot be used. ${fault?.where}. ${fault?.message}`);
}
