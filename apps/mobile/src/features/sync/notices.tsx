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
  const notice = notices.state === 'ready' ? notices.value[0] : undefined;
  if (!notice) return null;
  return (
    <Banner
      tone="info"
      title={notice.subject}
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
