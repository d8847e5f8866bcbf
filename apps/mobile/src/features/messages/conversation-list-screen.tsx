import { type ConversationItem, observeConversations, observeUnreadCount } from '@field-service/client';
import { generalConversationId } from '@field-service/domain';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Headset from 'lucide-react-native/icons/headset';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { useLive, useUser } from '../../session';
import { Empty, Loaded, Row, Screen, Text, UnreadCount } from '../../ui';
import { Notices } from '../sync/notices';
import { SyncButton } from '../sync/sync-controls';
import { SyncedList } from '../sync/synced-list';

/** A field user's own channel bears their name for operations, and the word "Operations" for them. */
export function useConversationTitle(): (id: string, title: string) => string {
  const { t } = useTranslation('messages');
  const own = generalConversationId(useUser().id);
  return (id, title) => (id === own ? t('operations') : title);
}

function ConversationRow({ item: { id, title, jobType, last, unread } }: { item: ConversationItem }): ReactElement {
  const { t } = useTranslation('messages');
  const formats = useFormats();
  return (
    <Row
      icon={jobType ? ClipboardList : Headset}
      onPress={() => router.navigate(`/messages/${id}`)}
      end={<UnreadCount count={unread} />}
    >
      <View>
        <Text variant="strong" numberOfLines={2}>
          {useConversationTitle()(id, title)}
        </Text>
        <Text variant="small" color={unread > 0 ? 'text' : 'quiet'} numberOfLines={2}>
          {last ? `${last.authorName}: ${last.text ?? t('clip')}` : t('generalHint')}
        </Text>
        {last && (
          <Text variant="small" color="quiet">
            {[jobType && t(`common:jobType.${jobType}`), formats.dateTime(last.sentAt)].filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
    </Row>
  );
}

export function ConversationListScreen(): ReactElement {
  const { t } = useTranslation('messages');

  return (
    <Screen title={t('common:tabs.messages')} scroll={false} actions={<SyncButton />}>
      <Notices />
      <Loaded from={useLive(observeConversations)}>
        {(items) => (
          <SyncedList
            items={items}
            Item={ConversationRow}
            empty={<Empty icon={MessageSquare} title={t('empty')} message={t('emptyList')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function UnreadBadge(): ReactElement {
  const unread = useLive(observeUnreadCount);
  return <UnreadCount count={unread.state === 'ready' ? unread.value : 0} />;
}
