import type { FormDraft, FormTemplate } from '@field-service/domain';

export type FormTables = {
  form_templates: FormTemplate & { publishedAt: number; seq: number };
  form_drafts: Omit<FormDraft, 'steps' | 'editorName'> & {
    /** JSON: `Step[]`, perhaps unfinished. */
    steps: string;
    /** The run of edits that changed it last, and whose they were. */
    editId: string;
    editorId: string;
  };
};
