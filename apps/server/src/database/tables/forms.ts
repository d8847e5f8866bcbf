import type { FormTemplate } from '@field-service/domain';

export type FormTables = {
  form_templates: FormTemplate & { publishedAt: number; seq: number };
};
