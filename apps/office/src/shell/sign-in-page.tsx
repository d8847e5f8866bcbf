import { CodeRequest, Done, Session, SignInCode } from '@field-service/domain';
import { Box, Button, Stack, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Navigate, useLocation, useNavigate, useSearchParams } from 'react-router';
import * as v from 'valibot';
import { ApiFailure, call } from '../api/call.ts';
import { setSession, useSession } from '../api/session.ts';
import { Failure, Page } from '../ui/page.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';

const IN_WORDS: Record<string, string> = {
  link_expired: 'That link or code has expired. Ask for a new one.',
  no_account: 'There is no account for this e-mail.',
};

async function signIn(proof: { linkToken: string } | { email: string; code: string }): Promise<void> {
  const session = await call(Session, '/auth/verify', { body: { ...proof, deviceName: 'Back office' } });
  if (session.user.role === 'ops') return setSession(session);
  await call(Done, '/auth/sign-out', { method: 'POST', token: session.token });
  throw new Error('The back office is for operations users. Sign in to the phone app instead.');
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

function CodeStep({ email, onRestart }: { email: string; onRestart(): void }) {
  const verify = useMutation({ mutationFn: signIn });
  const { form, submit } = useSchemaForm(v.object({ code: SignInCode }), { code: '' });
  return (
    <Step
      action="Sign in"
      state={verify}
      onSubmit={submit(({ code }) => verify.mutate({ email, code }))}
      onRestart={onRestart}
    >
      <Text>We sent a code and a link to {email}. Both work for 10 minutes.</Text>
      <TextInput
        label="Six-digit code"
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
  const request = useMutation({
    mutationFn: (body: v.InferOutput<typeof CodeRequest>) => call(Done, '/auth/request', { body }),
  });
  const { form, submit } = useSchemaForm(CodeRequest, { email: '', client: 'office' });
  if (request.isSuccess) return <CodeStep email={request.variables.email} onRestart={request.reset} />;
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

/** Mail scanners open links, so only a click spends one. */
function ByLink({ linkToken }: { linkToken: string }) {
  const navigate = useNavigate();
  const leave = () => void navigate('/sign-in', { replace: true });
  const verify = useMutation({
    mutationFn: async () => {
      await signIn({ linkToken });
      leave();
    },
  });
  return (
    <Step action="Sign in" state={verify} onSubmit={verify.mutate} onRestart={leave}>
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
