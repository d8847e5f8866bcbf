import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { OutletName } from '../../evidence/answer-value';
import { OutletSheet } from '../../outlets/outlet-sheet';
import { type FieldProps, useAnswer, useFormState } from '../form-context';
import { SheetAnswer } from './sheet-fields';

export function OutletField({ field, label }: FieldProps): ReactNode {
  const [value, setValue] = useAnswer('outlet', field);
  const ownId = useFormState(({ view }) => view?.outlet.id);
  return (
    <SheetAnswer
      kind="outlet"
      icon={Store}
      onRemove={() => setValue(null)}
      sheet={(close) => (
        <OutletSheet
          title={label}
          exceptId={ownId}
          onClose={close}
          onPick={({ id }) => {
            setValue(id);
            close();
          }}
        />
      )}
    >
      {value && <OutletName id={value} />}
    </SheetAnswer>
  );
}
