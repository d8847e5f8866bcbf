import { asFailure, requestCode, verifyCode } from '@field-service/client';
import { CODE_DIGITS, Email, SignInCode } from '@field-service/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { describeFailure } from '../../locales/failures';
import { HOST } from '../../platform/host';
import { useAppSession } from '../../session';
import { network } from '../../session/account';
import { getDeviceId } from '../../session/device-id';
import { beginSession } from '../../session/session';

export type SignIn = {
  stage: 'link' | 'email' | 'code';
  fields: { email: string; code: string; server: string };
  error: { field: 'email' | 'code' | 'server'; message: string } | null;
  /** Whether the code on its way is the first or a later one, or none was sent because an earlier one still works. */
  mail: 'first' | 'again' | 'earlier';
  digits: number;
  type(field: 'email' | 'code' | 'server', text: string): void;
  sendCode(): Promise<void>;
  submitCode(): Promise<void>;
  submitLink(): Promise<void>;
  changeEmail(): void;
};

/** Kept as a key, so that it follows a change of language. */
type Mistake = { field: 'email' | 'code' | 'server'; key: string; failure?: unknown };

export function useSignIn(linkToken: string | undefined): SignIn {
  const { t } = useTranslation('sign-in');
  const { account, serverUrl } = useAppSession();
  const [spentLink, setSpentLink] = useState<string>();
  const [sent, setSent] = useState<Pick<SignIn, 'mail' | 'digits'> | null>(null);
  const [fields, setFields] = useState({
    email: account?.phone.status.get().user.email ?? '',
    code: '',
    server: serverUrl,
  });
  const [error, setError] = useState<Mistake | null>(null);
  const connection = { ...network, serverUrl: fields.server.trim().replace(/\/+$/, '') };

  async function attempt(field: 'email' | 'code', work: () => Promise<void>): Promise<void> {
    if (!/^https?:\/\/[^\s/]+$/i.test(connection.serverUrl)) return setError({ field: 'server', key: 'serverInvalid' });
    setError(null);
    try {
      await work();
    } catch (failure) {
      setError({ field, key: `refused.${asFailure(failure).code}`, failure });
    }
  }

  async function verify(proof: { email: string; code: string } | { linkToken: string }): Promise<void> {
    const session = await verifyCode(connection, {
      ...proof,
      deviceId: await getDeviceId(),
      deviceName: HOST.deviceName,
    });
    const carriedOn = await beginSession(connection.serverUrl, session);
    if (carriedOn && router.canGoBack()) router.back();
    else router.replace('/');
  }

  return {
    stage: linkToken && linkToken !== spentLink ? 'link' : sent ? 'code' : 'email',
    fields,
    error: error && {
      field: error.field,
      message: t(error.key, { defaultValue: '' }) || describeFailure(error.failure),
    },
    mail: sent?.mail ?? 'first',
    digits: sent?.digits ?? CODE_DIGITS.short,
    type(field, text) {
      setFields((current) => ({ ...current, [field]: text }));
      setError(null);
    },
    async sendCode() {
      if (!v.safeParse(Email, fields.email).success) return setError({ field: 'email', key: 'emailInvalid' });
      await attempt(sent ? 'code' : 'email', async () => {
        try {
          const digits = await requestCode(connection, { email: fields.email, client: HOST.client });
          setFields((current) => ({ ...current, code: '' }));
          setSent({ mail: sent ? 'again' : 'first', digits });
        } catch (failure) {
          // Someone else may have asked for those codes, and their owner must still get to the field for one.
          const { code, detail } = asFailure(failure);
          if (code !== 'too_many_codes') throw failure;
          setSent({ mail: 'earlier', digits: Number(detail.digits ?? CODE_DIGITS.short) });
        }
      });
    },
    async submitCode() {
      const { email, code } = fields;
      if (!v.safeParse(SignInCode, code).success) return setError({ field: 'code', key: 'codeInvalid' });
      await attempt('code', () => verify({ email, code }));
    },
    submitLink: () =>
      attempt('email', () =>
        verify({ linkToken: linkToken ?? '' }).catch((failure: unknown) => {
          if (asFailure(failure).code === 'link_expired') setSpentLink(linkToken);
          throw failure;
        }),
      ),
    changeEmail() {
      setSent(null);
      setError(null);
    },
  };
}
