import type { FieldDef } from '@field-service/domain';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactElement, type ReactNode, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../locales/formats';
import { onEnter } from '../../platform/shortcuts';
import { Banner, Button, Dialog, IconButton, space, TextField } from '../../ui';
import type { Draft } from './use-review-draft';

type Props = { field: FieldDef; draft: Draft };

const useNote = ({ field, draft }: Props): string =>
  useSyncExternalStore(draft.subscribe, () => draft.get().fieldNotes[field.key] ?? '');

export function NoteDialog({ field, draft, onClose }: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation('qc');
  const note = useNote({ field, draft });
  const [existed] = useState(note !== '');
  const write = (text: string): void => draft.update({ fieldNotes: { ...draft.get().fieldNotes, [field.key]: text } });

  function remove(): void {
    write('');
    onClose();
  }

  return (
    <Dialog
      title={useFormats().words(field.label)}
      onClose={onClose}
      actions={
        <>
          <TextField
            multiline
            autoFocus
            label={t('note')}
            value={note}
            maxLength={1000}
            onChangeText={write}
            onKeyPress={onEnter(onClose, { withCtrl: true })}
          />
          <Button label={t('keepNote')} onPress={onClose} />
          {existed && <Button kind="plain" label={t('form:remove.action')} onPress={remove} />}
        </>
      }
    />
  );
}

export function NoteButton({ field, onPress }: { field: FieldDef; onPress(): void }): ReactElement {
  const { t } = useTranslation('qc');
  const label = useFormats().words(field.label);
  return <IconButton label={t('noteOn', { label })} icon={MessageSquarePlus} style={styles.button} onPress={onPress} />;
}

export function FieldNote({ note }: { note: string | undefined }): ReactNode {
  const { t } = useTranslation('qc');
  return note ? <Banner tone="waiting" icon={MessageSquarePlus} title={t('note')} message={note} /> : null;
}

export function DraftNote(props: Props): ReactElement {
  return <FieldNote note={useNote(props).trim()} />;
}

// The button keeps its size for the thumb without making its row taller.
const styles = StyleSheet.create({ button: { marginVertical: -space.m, marginEnd: -space.m } });
