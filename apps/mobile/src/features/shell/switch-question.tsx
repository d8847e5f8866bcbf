import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSession } from '../../session';
import { Confirm } from '../../ui';

export function SwitchQuestion(): ReactElement | null {
  const { t } = useTranslation('sign-in');
  const { question } = useAppSession();
  if (!question) return null;
  const { from, to, unsent, answer } = question;
  const who = t('switch.message', { from: `${from.name} (${from.email})`, to: `${to.name} (${to.email})` });
  return (
    <Confirm
      title={t('switch.title', { name: from.name })}
      message={unsent > 0 ? `${who}\n\n${t('switch.unsent', { name: from.name })}` : who}
      yes={t('switch.yes', { name: to.name })}
      no={t('common:cancel')}
      onYes={() => answer(true)}
      onNo={() => answer(false)}
    />
  );
}
