import { asFailure, call, getUnsentCount, type Phone } from '@field-service/client';
import { Profile, SECOND } from '@field-service/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { usePhone } from '../../session';
import { signOut } from '../../session/session';
import { Button, Confirm, FieldError, Row } from '../../ui';
import { readStorage } from './read-storage';

/** Less than this comes back in moments, even on a weak link. */
const NOTABLE_BYTES = 1_000_000;

/** Asked now, since the last pass may be minutes old. */
async function canReachServer({ connection, status }: Phone): Promise<boolean> {
  if (!status.get().online) return false;
  return call(connection, '/auth/me', Profile, { timeoutMs: 5 * SECOND }).then(
    () => true,
    (failure: unknown) => asFailure(failure).status === 401,
  );
}

/** Asks first whenever signing out costs something, and says what. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const phone = usePhone();
  const { megabytes } = useFormats();
  const [question, setQuestion] = useState<{ title: string; message: string } | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function askOrSignOut(): Promise<void> {
    setError(null);
    const online = await canReachServer(phone);
    if (phone.status.get().closed) return;
    const { downloadedBytes } = await readStorage(phone);
    const count = await getUnsentCount(phone);
    const costs = [
      count > 0 && { title: t('unsentTitle'), message: t('unsent', { count }) },
      !online && { title: t('offlineTitle'), message: t('offlineCost') },
      online &&
        downloadedBytes >= NOTABLE_BYTES && {
          title: t('downloadsTitle'),
          message: t('downloadsCost', { size: megabytes(downloadedBytes) }),
        },
    ].filter((cost) => cost !== false);
    if (!costs[0]) return signOut();
    setQuestion({ title: costs[0].title, message: costs.map(({ message }) => message).join('\n\n') });
  }

  return (
    <Row>
      <Button kind="danger" label={t('signOut')} onPress={() => askOrSignOut().catch(setError)} />
      {error ? <FieldError message={describeFailure(error)} /> : null}
      {question && (
        <Confirm
          {...question}
          yes={t('signOut')}
          no={t('common:cancel')}
          onYes={signOut}
          onNo={() => setQuestion(null)}
        />
      )}
    </Row>
  );
}
