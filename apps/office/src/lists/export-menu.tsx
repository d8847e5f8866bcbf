import { DownloadMenu } from '../ui/download-menu.tsx';

export function ExportMenu({ list, filter }: { list: string; filter?: Record<string, string> }) {
  return (
    <DownloadMenu
      label="Export"
      choices={{ xlsx: 'Excel (.xlsx)', csv: 'CSV' }}
      pathOf={(format) => `/api/exports/${list}/${format}?${new URLSearchParams(filter)}`}
    />
  );
}
