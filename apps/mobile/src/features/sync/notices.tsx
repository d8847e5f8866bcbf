import { dismissNotice, observeNotices } from '@field-service/client';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../../locales/failures';
import { useLive, usePhone } from '../../session';
import { Banner, IconButton } from '../../ui';

/** Tells of work that the server kept but did not apply, one piece at a time. */
export function Notices(): ReactElement | null {
  const { t } = useTranslation();
  const phone = usePhone();
  const notices = useLive(observeNotices);
  const [notice, ...more] = notices.state === 'ready' ? notices.value : [];
  if (!notice) return null;
  const place = more.length > 0 && t('failures:firstOf', { total: more.length + 1 });
  return (
    <Banner
      tone="info"
      title={[notice.subject, place].filter(Boolean).join(' · ')}
      message={describeRefusal(notice)}
      end={
        <IconButton
          removes
          label={t('dismiss')}
          icon={X}
          color="info"
          onPress={() => dismissNotice(phone, notice.id)}
        />
      }
    />
  );
}
