import { LANGUAGES } from '@field-service/domain';
import { DownloadMenu } from '../ui/download-menu.tsx';

export function ReportMenu(props: { label: string; pathOf(language: string): string }) {
  return <DownloadMenu {...props} choices={LANGUAGES} />;
}
