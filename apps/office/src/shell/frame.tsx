import { Done } from '@field-service/domain';
import { Burger, Button, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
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
  const [menuOpen, menu] = useDisclosure();
  // This browser forgets the session even if the server cannot be told.
  const signOut = useMutation({
    mutationFn: () => call(Done, '/auth/sign-out', { method: 'POST' }),
    onSettled: () => setSession(null),
  });
  if (!session) return <Navigate to="/sign-in" state={{ from: pathname + search }} replace />;
  return (
    <div className="frame">
      <header className="sidebar">
        <div className="band">
          <Text fw={700} mr="auto">
            Field Service
          </Text>
          <Burger
            className="narrow-only"
            color="white"
            p={10}
            w="auto"
            h="auto"
            aria-label="Menu"
            aria-expanded={menuOpen}
            opened={menuOpen}
            onClick={menu.toggle}
          />
        </div>
        <div className="menu" data-open={menuOpen || undefined}>
          <nav aria-label="Sections">
            {SECTIONS.map(
              ({ path, link }) =>
                link && (
                  <NavLink key={path} to={path} className="section-link" onClick={menu.close}>
                    <link.icon />
                    {link.label}
                  </NavLink>
                ),
            )}
            <a href="/app/messages" target="_blank" rel="noopener" className="section-link">
              <MessageSquare />
              Messages
              <ExternalLink role="img" aria-label="in a new tab" />
            </a>
          </nav>
          <Stack mt="auto" p="md" gap="xs">
            <Text size="sm" c="dimmed" truncate>
              {session.user.email}
            </Text>
            <Button
              variant="default"
              leftSection={<LogOut />}
              loading={signOut.isPending}
              onClick={() => signOut.mutate()}
            >
              Sign out
            </Button>
          </Stack>
        </div>
      </header>
      <main>
        {/* A page never shows or acts on what the last address had loaded. */}
        <Outlet key={pathname} />
        <ScrollRestoration />
      </main>
    </div>
  );
}
