import { asFailure, requestCode, verifyCode } from '@field-service/client';
import { Email, SignInCode } from '@field-service/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { describeFailure } from '../../locales/failures';
import { HOST } from '../../platform/host';
import { readPreference, writePreference } from '../../platform/preferences';
import { useAppSession } from '../../session';
import { network } from '../../session/account';
import { beginSession } from '../../session/session';

/** Lets the server keep one session for each device, and operations revoke a lost one. */
async function getDeviceId(): Promise<string> {
  const deviceId = (await readPreference('device')) ?? randomUUID();
  await writePreference('device', deviceId);
  return deviceId;
}

export type SignIn = {
  stage: 'link' | 'email' | 'code';
  fields: { email: string; code: string; server: string };
  error: { field: 'email' | 'code' | 'server'; message: string } | null;
  resent: boolean;
  type(field: 'email' | 'code' | 'server', text: string): void;
  sendCode(): Promise<void>;
  submitCode(): Promise<void>;
  submitLink(): Promise<void>;
  changeEmail(): void;
};

export function useSignIn(linkToken: string | undefined): SignIn {
  const { t } = useTranslation('sign-in');
  const { account, serverUrl } = useAppSession();
  const [spentLink, setSpentLink] = useState<string>();
  const [codeSent, setCodeSent] = useState(0);
  const [fields, setFields] = useState({
    email: account?.phone.status.get().user.email ?? '',
    code: '',
    server: serverUrl,
  });
  const [error, setError] = useState<SignIn['error']>(null);
  const connection = { ...network, serverUrl: fields.server.trim().replace(/\/+$/, '') };

  async function attempt(field: 'email' | 'code', work: () => Promise<void>): Promise<void> {
    if (!/^https?:\/\/[^\s/]+$/i.test(connection.serverUrl))
      return setError({ field: 'server', message: t('serverInvalid') });
    setError(null);
    try {
      await work();
    } catch (failure) {
      setError({ field, message: asFailure(failure).code === 'unreachable' ? t('offline') : describeFailure(failure) });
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
    stage: linkToken && linkToken !== spentLink ? 'link' : codeSent > 0 ? 'code' : 'email',
    fields,
    error,
    resent: codeSent > 1,
    type(field, text) {
      setFields((current) => ({ ...current, [field]: text }));
      setError(null);
    },
    async sendCode() {
      if (!v.safeParse(Email, fields.email).success) return setError({ field: 'email', message: t('emailInvalid') });
      await attempt(codeSent > 0 ? 'code' : 'email', async () => {
        await requestCode(connection, { email: fields.email, client: HOST.client });
        setFields((current) => ({ ...current, code: '' }));
        setCodeSent(codeSent + 1);
      });
    },
    async submitCode() {
      const { email, code } = fields;
      if (!v.safeParse(SignInCode, code).success) return setError({ field: 'code', message: t('codeInvalid') });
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
      setCodeSent(0);
      setError(null);
    },
  };
}
