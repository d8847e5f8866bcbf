import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { ChevronDown } from 'lucide-react';
import { fetchFile } from '../api/call.ts';
import { announceFailure } from './announce.ts';
import { ON_BAND } from './page.tsx';
import { saveFile } from './save-file.ts';

type Props = { label: string; choices: Record<string, string>; pathOf(choice: string): string };

/** A button on the band for a file that the server makes in one of several forms. */
export function DownloadMenu({ label, choices, pathOf }: Props) {
  const download = useMutation({
    mutationFn: async (path: string) => saveFile(await fetchFile(path)),
    onError: announceFailure,
  });
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button {...ON_BAND} loading={download.isPending} rightSection={<ChevronDown />}>
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {Object.entries(choices).map(([choice, name]) => (
          <Menu.Item key={choice} onClick={() => download.mutate(pathOf(choice))}>
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
