import { CODE_DIGITS, CodeRequest, CodeSent, Done, Session, SignInCode } from '@field-service/domain';
import { Box, Button, Stack, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Navigate, useLocation, useNavigate, useSearchParams } from 'react-router';
import * as v from 'valibot';
import { ApiFailure, call } from '../api/call.ts';
import { getSession, setSession, useSession } from '../api/session.ts';
import { Failure, Page } from '../ui/page.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';

const IN_WORDS: Record<string, string> = {
  link_expired: 'That link has expired. Ask for a new one.',
  no_account: 'There is no account for this e-mail.',
};

/** If it fails, the session is left to expire; this browser forgets its token either way. */
const endSession = ({ token }: Session) => call(Done, '/auth/sign-out', { method: 'POST', token }).catch(() => {});

async function verify(proof: { linkToken: string } | { email: string; code: string }): Promise<Session> {
  const session = await call(Session, '/auth/verify', { body: { ...proof, deviceName: 'Back office' } });
  if (session.user.role === 'ops') return session;
  await endSession(session);
  throw new Error('The back office is for operations users. Sign in to the phone app instead.');
}

type Sent = { email: string; isLong: boolean; isEarlier: boolean };

async function requestCode(body: v.InferOutput<typeof CodeRequest>): Promise<Sent> {
  const sent = (digits: unknown, isEarlier: boolean) => ({
    email: body.email,
    isLong: digits === CODE_DIGITS.long,
    isEarlier,
  });
  try {
    return sent((await call(CodeSent, '/auth/request', { body })).digits, false);
  } catch (error) {
    // Someone else may have asked for those codes, and their owner must still get to the field for one.
    if (error instanceof ApiFailure && error.code === 'too_many_codes') return sent(error.detail.digits, true);
    throw error;
  }
}

type StepProps = {
  action: string;
  state: { error: Error | null; isPending: boolean };
  onSubmit(): void;
  onRestart?(): void;
  children: ReactNode;
};

function Step({ action, state: { error, isPending }, onSubmit, onRestart, children }: StepProps) {
  const reworded = error instanceof ApiFailure && IN_WORDS[error.code];
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      <Stack className="sheet" p={24}>
        {children}
        <Failure error={reworded ? new Error(reworded) : error} />
        <Button type="submit" size="md" loading={isPending}>
          {action}
        </Button>
        {onRestart && (
          <Button variant="default" size="md" onClick={onRestart}>
            Ask for a new code
          </Button>
        )}
      </Stack>
    </form>
  );
}

function CodeStep({ email, isLong, isEarlier, onRestart }: Sent & { onRestart(): void }) {
  const signIn = useMutation({ mutationFn: async (code: string) => setSession(await verify({ email, code })) });
  const { form, submit } = useSchemaForm(v.object({ code: SignInCode }), { code: '' });
  return (
    <Step action="Sign in" state={signIn} onSubmit={submit(({ code }) => signIn.mutate(code))} onRestart={onRestart}>
      <Text>
        {isEarlier
          ? `A code and a link went to ${email} in the last 10 minutes. Use the latest e-mail.`
          : `We sent a code and a link to ${email}. Both work for 10 minutes.`}
      </Text>
      <TextInput
        label={isLong ? '16-digit code' : 'Six-digit code'}
        size="md"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.getInputProps('code')}
      />
    </Step>
  );
}

function ByCode() {
  const request = useMutation({ mutationFn: requestCode });
  const { form, submit } = useSchemaForm(CodeRequest, { email: '', client: 'office' });
  if (request.isSuccess) return <CodeStep {...request.data} onRestart={request.reset} />;
  return (
    <Step action="Send code" state={request} onSubmit={submit(request.mutate)}>
      <TextInput
        label="E-mail"
        type="email"
        size="md"
        autoComplete="email"
        autoFocus
        {...form.getInputProps('email')}
      />
    </Step>
  );
}

function SwitchQuestion({ from, to, onDone }: { from: Session; to: Session; onDone(): void }) {
  const answer = useMutation({
    async mutationFn(agreed: boolean) {
      await endSession(agreed ? from : to);
      if (agreed) setSession(to);
      onDone();
    },
  });
  return (
    <Stack className="sheet" p={24}>
      <Text>
        {from.user.name} ({from.user.email}) is signed in here, and must be signed out before {to.user.name} (
        {to.user.email}) can sign in.
      </Text>
      <Button size="md" disabled={answer.isPending} onClick={() => answer.mutate(true)}>
        Sign in as {to.user.name}
      </Button>
      <Button variant="default" size="md" disabled={answer.isPending} onClick={() => answer.mutate(false)}>
        Stay as {from.user.name}
      </Button>
    </Stack>
  );
}

/** Mail scanners open links, so only a click spends one. */
function ByLink({ linkToken }: { linkToken: string }) {
  const navigate = useNavigate();
  const [question, setQuestion] = useState<{ from: Session; to: Session } | null>(null);
  const leave = () => void navigate('/sign-in', { replace: true });
  const signIn = useMutation({
    async mutationFn() {
      const to = await verify({ linkToken });
      const from = getSession();
      if (from && from.user.id !== to.user.id) return setQuestion({ from, to });
      setSession(to);
      leave();
    },
  });
  if (question) return <SwitchQuestion {...question} onDone={leave} />;
  return (
    <Step action="Sign in" state={signIn} onSubmit={signIn.mutate} onRestart={leave}>
      <Text>This link signs you in on this computer.</Text>
    </Step>
  );
}

export function SignInPage() {
  const session = useSession();
  const { state } = useLocation();
  const linkToken = useSearchParams()[0].get('linkToken');
  if (session && !linkToken) return <Navigate to={state?.from ?? '/'} replace />;
  return (
    <Box component="main" maw={420} mx="auto" pt="16vh">
      <Page title="Sign in to the back office">{linkToken ? <ByLink linkToken={linkToken} /> : <ByCode />}</Page>
    </Box>
  );
}
