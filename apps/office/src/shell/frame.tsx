import { Done } from '@field-service/domain';
import { Button, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { ExternalLink, LogOut, MessageSquare } from 'lucide-react';
import { Navigate, NavLink, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { call } from '../api/call.ts';
import { useSetup } from '../api/queries.ts';
import { setSession, useSession } from '../api/session.ts';
import { SECTIONS } from './sections.ts';

export function Frame() {
  const session = useSession();
  useSetup(session !== null);
  const { pathname, search } = useLocation();
  // This browser forgets the session even if the server cannot be told.
  const signOut = useMutation({
    mutationFn: () => call(Done, '/auth/sign-out', { method: 'POST' }),
    onSettled: () => setSession(null),
  });
  if (!session) return <Navigate to="/sign-in" state={{ from: pathname + search }} replace />;
  return (
    <div className="frame">
      <header className="sidebar">
        <Text className="band" fw={700} c="white" px="lg">
          Field Service
        </Text>
        <nav aria-label="Sections">
          {SECTIONS.map(
            ({ path, link }) =>
              link && (
                <NavLink key={path} to={path} className="section-link">
                  <link.icon size={18} />
                  {link.label}
                </NavLink>
              ),
          )}
          <a href="/app/messages" target="_blank" rel="noopener" className="section-link">
            <MessageSquare size={18} />
            Messages
            <ExternalLink size={14} role="img" aria-label="in a new tab" />
          </a>
        </nav>
        <Stack mt="auto" p="md" gap="xs">
          <Text size="sm" c="dimmed" truncate>
            {session.user.email}
          </Text>
          <Button
            variant="default"
            leftSection={<LogOut size={16} />}
            loading={signOut.isPending}
            onClick={() => signOut.mutate()}
          >
            Sign out
          </Button>
        </Stack>
      </header>
      <main>
        {/* A page never shows or acts on what the last address had loaded. */}
        <Outlet key={pathname} />
        <ScrollRestoration />
      </main>
    </div>
  );
}
