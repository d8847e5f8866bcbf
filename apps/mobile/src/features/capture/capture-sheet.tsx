import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Confirm, layout, Sheet } from '../../ui';
import { SaveFailure } from './save-failure';

/** What each sheet is given. It closes once `onCapture` resolves, and keeps the capture on screen if that fails. */
export type SheetProps<Captured> = { title: string; onCapture(captured: Captured): Promise<unknown>; onClose(): void };

type Props = {
  title: string;
  onClose(): void;
  /** Whether closing would throw a capture away. */
  holdsCapture?: boolean;
  /** The main action. Resolving to false keeps the sheet open. */
  keep?: { label: string; run(): Promise<unknown> } | null;
  actions?: ReactNode;

  children: ReactNode;
};

export function CaptureSheet({ title, onClose, holdsCapture = false, keep, actions, children }: Props): ReactNode {
  const { t } = useTranslation('capture');
  const [error, setError] = useState<unknown>(null);
  const [asking, setAsking] = useState(false);
  // A browser's back button would take the screen under the sheet away, and the capture with it.
  usePreventRemove(holdsCapture, () => setAsking(true));
  async function save(): Promise<void> {
    setError(null);
    await keep?.run().then((result) => result !== false && onClose(), setError);
  }
  return (
    <Sheet
      scroll={false}
      title={title}
      onClose={holdsCapture ? () => setAsking(true) : onClose}
      footer={
        (actions || keep) && (
          <>
            {actions}
            {keep && <Button label={keep.label} onPress={save} style={layout.mainAction} />}
          </>
        )
      }
    >
      {children}
      {error !== null && <SaveFailure error={error} />}
      {asking && (
        <Confirm
          title={t('discard.title')}
          message={t('discard.message')}
          yes={t('discard.leave')}
          no={t('discard.stay')}
          onYes={onClose}
          onNo={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
