import { discardMessage, markRead, observeThread, retryMessage, type ThreadMessage } from '@field-service/client';
import { ConversationId } from '@field-service/domain';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { useFormats } from '../../locales/formats';
import { useLive, usePhone, useUser } from '../../session';
import {
  Button,
  Empty,
  goBack,
  IconButton,
  Loaded,
  layout,
  Screen,
  Stamp,
  size,
  space,
  Text,
  themedStyles,
} from '../../ui';
import { Recording } from '../evidence/evidence';
import { Notices } from '../sync/notices';
import { Composer } from './composer';
import { useConversationTitle } from './conversation-list-screen';

const STATES = { queued: ['waiting', Hourglass], sent: ['good', Check], failed: ['bad', CloudAlert] } as const;

function Bubble({ message }: { message: ThreadMessage }): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const phone = usePhone();
  const { id, own, state, voiceId, voiceMediaKey, voiceBytes, aboutTitle, aboutJobType } = message;
  const [tone, icon] = STATES[state];
  return (
    <View testID="message" style={[styles.bubble, own && styles.own, voiceId !== null && styles.clip]}>
      {!own && (
        <Text variant="caption" color="ink">
          {message.authorName}
        </Text>
      )}
      {aboutTitle ? (
        <Text variant="caption" color="quiet">
          {t('about', {
            job: [aboutTitle, aboutJobType && t(`common:jobType.${aboutJobType}`)].filter(Boolean).join(' · '),
          })}
        </Text>
      ) : null}
      {message.text ? <Text selectable>{message.text}</Text> : null}
      {voiceId && voiceMediaKey ? (
        <Recording
          key={voiceId}
          file={{ id: voiceId, remoteKey: voiceMediaKey, sizeBytes: voiceBytes ?? 0 }}
          durationS={message.durationS}
        />
      ) : null}
      <View style={layout.spread}>
        <Text variant="small" color="quiet">
          {useFormats().dateTime(message.sentAt)}
        </Text>
        {own && <Stamp bare tone={tone} icon={icon} label={t(`state.${state}`)} />}
      </View>
      {message.awaitsConversation && (
        <Text variant="small" color="quiet">
          {t('awaitsConversation')}
        </Text>
      )}
      {state === 'failed' && (
        <View style={layout.wrap}>
          <Button kind="plain" label={t('common:retry')} onPress={() => retryMessage(phone, id)} />
          {message.position === null && (
            <Button kind="plain" label={t('form:remove.action')} onPress={() => discardMessage(phone, id)} />
          )}
        </View>
      )}
    </View>
  );
}

export function ThreadScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const phone = usePhone();
  const { role } = useUser();
  const { id, title: linkedTitle } = useLocalSearchParams<{ id: string; title?: string }>();
  const thread = useLive((device) => observeThread(device, id), [id]);
  const { title = null, jobType = null, jobId = null, messages = [] } = thread.state === 'ready' ? thread.value : {};
  // A conversation that leaves the phone while it is open keeps its name, for what is then written in it.
  const [known, setKnown] = useState({ id, title });
  if (title !== null && (title !== known.title || id !== known.id)) setKnown({ id, title });
  const name = (known.id === id ? known.title : null) ?? linkedTitle ?? '';
  const to = { conversationId: id, title: useConversationTitle()(id, name) };
  const latest = messages.findLast(({ position }) => position !== null)?.position;

  useEffect(() => {
    // At worst a message stays counted as unread.
    if (latest) markRead(phone, id, latest).catch(() => {});
  }, [phone, id, latest]);

  return (
    <Screen
      scroll={false}
      title={to.title || t('common:tabs.messages')}
      subtitle={jobType ? t(`common:jobType.${jobType}`) : undefined}
      onBack={goBack}
      actions={
        jobId &&
        role !== 'ops' && (
          <IconButton
            label={t('openJob')}
            icon={ClipboardList}
            color="onBand"
            onPress={() => router.dismissTo(`/${role === 'technician' ? 'jobs' : 'qc'}/${jobId}`)}
          />
        )
      }
      footer={v.is(ConversationId, id) && <Composer key={id} to={to} />}
    >
      <Notices />
      <Loaded from={thread}>
        {() =>
          messages.length === 0 ? (
            <Empty icon={MessageSquare} title={t('empty')} message={t('emptyThread')} />
          ) : (
            <FlashList
              data={messages}
              keyExtractor={(message) => message.id}
              renderItem={({ item }) => <Bubble message={item} />}
              contentContainerStyle={styles.thread}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  thread: { padding: space.m },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    marginVertical: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: size.radius,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.wash },
  clip: { width: '88%' },
}));
