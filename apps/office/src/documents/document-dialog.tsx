import { ById, DocumentInput, Done, LIMITS, type ListedDocument } from '@field-service/domain';
import { Button, FileInput, MultiSelect, TextInput } from '@mantine/core';
import * as v from 'valibot';
import { call } from '../api/call.ts';
import { useChange } from '../api/queries.ts';
import { announce } from '../ui/announce.ts';
import { FormDialog, useSaveRecord } from '../ui/form-dialog.tsx';
import { Failure } from '../ui/page.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { JOB_TYPE_NAMES, optionsOf, showSize } from '../ui/wording.ts';

const Upload = v.object({
  ...DocumentInput.entries,
  file: v.pipe(
    v.file('must be chosen'),
    v.maxSize(LIMITS.documentBytes, `may have ${showSize(LIMITS.documentBytes)} at most`),
  ),
});

export function DocumentDialog({ stored, onClose }: { stored: Partial<ListedDocument>; onClose(): void }) {
  const { id, title = '', jobTypes = [] } = stored;
  const save = useSaveRecord('/api/documents', id, onClose);
  const upload = useChange(async (input: v.InferOutput<typeof Upload>) => {
    const query = new URLSearchParams({ title: input.title, jobTypes: input.jobTypes.join() });
    await call(ById, `/api/documents?${query}`, { body: input.file });
    announce('Added');
    onClose();
  });
  const remove = useChange(async () => {
    await call(Done, `/api/documents/${id}`, { method: 'DELETE' });
    announce('Removed');
    onClose();
  });
  const { form, submit } = useSchemaForm(id ? DocumentInput : Upload, { title, jobTypes, file: null as File | null });
  return (
    <FormDialog
      title={title || 'New document'}
      dirty={form.isDirty()}
      state={id ? save : upload}
      onSubmit={submit((input) => ('file' in input ? upload.mutate(input) : save.mutate(input)))}
      onClose={onClose}
    >
      {!id && (
        <FileInput
          label="File"
          placeholder="Choose a PDF, JPEG or PNG"
          accept="application/pdf,image/jpeg,image/png"
          {...form.getInputProps('file')}
          onChange={(file) =>
            form.setValues((values) => ({ file, title: values.title || (file?.name.replace(/\.\w+$/, '') ?? '') }))
          }
        />
      )}
      <TextInput label="Title" {...form.getInputProps('title')} />
      <MultiSelect
        label="Job types"
        description="It is shown with these jobs, and fetched ahead by phones that hold one."
        data={optionsOf(JOB_TYPE_NAMES)}
        {...form.getInputProps('jobTypes')}
      />
      {id && (
        <Button
          variant="default"
          mr="auto"
          loading={remove.isPending}
          onClick={() => confirm(`Remove "${title}" from the server and all phones?`) && remove.mutate(undefined)}
        >
          Remove document
        </Button>
      )}
      <Failure error={remove.error} />
    </FormDialog>
  );
}
