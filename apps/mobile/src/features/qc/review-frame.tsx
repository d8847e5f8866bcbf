import {
  decide,
  filterQueue,
  getQcQueue,
  observeQcQueue,
  type Review,
  type Verdict,
  writtenNotes,
} from '@field-service/client';
import { isWaitingForQc, LIMITS, type Reviewed } from '@field-service/domain';
import { router, useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  type ReactElement,
  type ReactNode,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { describeFailure } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { HAS_KEYS, listenForKeys, onEnter } from '../../platform/shortcuts';
import { useLive, usePhone } from '../../session';
import {
  Banner,
  Button,
  Confirm,
  Dialog,
  goBack,
  IconButton,
  layout,
  type Reveal,
  Row,
  Screen,
  StatusStamp,
  space,
  Text,
  TextField,
  useIsWide,
} from '../../ui';
import { SaveFailure } from '../capture/save-failure';
import { DecisionNote } from './decision-note';
import { lastDecision, queueFilter, reviewPath, useQueueFilter } from './queue-state';
import type { Draft } from './use-review-draft';

/** A double click, or a key pressed twice, must not decide the item that has just appeared. */
const SETTLE_MS = 600;

type Props = {
  title: string;
  subtitle: string;
  targetType: Verdict['targetType'];
  work: Reviewed;
  authorName: string;
  review: Review;
  draft: Draft;
  movePin?: boolean;
  /** What to look at first. On a wide screen it stands beside the answers. */
  summary?: ReactNode;
  /** Is given the scroller that holds the answers. */
  reveal?: Reveal;
  children: ReactNode;
};

/** Approving and returning, for any kind of work. */
export function ReviewFrame({
  title,
  subtitle,
  targetType,
  work: synced,
  authorName,
  review,
  draft,
  movePin,
  summary,
  reveal,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('qc');
  const phone = usePhone();
  const formats = useFormats();
  const wide = useIsWide();
  // Offline, work is decided before the server says so.
  const made = isWaitingForQc(synced) ? review.decision : null;
  const work = made ? { ...synced, status: made.decision, qcRemark: made.remark } : synced;
  const filter = useQueueFilter();
  const written = useSyncExternalStore(draft.subscribe, draft.get);
  const waiting = useLive(observeQcQueue);
  const shownAt = useRef(0);
  /** The work stays in sight for a moment after it is decided or passed over, and must take no key or click then. */
  const leaving = useRef(false);
  const [asking, setAsking] = useState<'remark' | 'approve' | null>(null);
  const [error, setError] = useState<string | null>(null);
  const fieldNotes = writtenNotes(written.fieldNotes);
  const notes = Object.keys(fieldNotes).length;
  const remark = written.remark ?? Object.values(fieldNotes).join('\n').slice(0, LIMITS.textLength);
  const open = isWaitingForQc(work);
  const listed = waiting.state === 'ready' ? filterQueue(waiting.value, filter) : [];
  const place = listed.findIndex(({ id }) => id === work.id) + 1;

  async function moveOn(step: 1 | -1): Promise<void> {
    const queue = filterQueue(await getQcQueue(phone), queueFilter.get()).filter(({ id }) => id !== work.id);
    const later = queue.findIndex(
      ({ submittedAt, id }) => (submittedAt - (work.submittedAt ?? 0) || (id > work.id ? 1 : -1)) > 0,
    );
    const next = queue.at(Math.max(later, 0) + Math.min(step, 0));
    if (next) router.replace(reviewPath(next));
    else goBack();
  }

  async function leaveBy(action: () => unknown): Promise<void> {
    if (leaving.current) return;
    leaving.current = true;
    try {
      await action();
    } catch (failure) {
      leaving.current = false;
      setError(describeFailure(failure));
    }
  }

  const skip = (step: 1 | -1): Promise<void> => leaveBy(() => moveOn(step));

  async function settle(decision: Verdict['decision']): Promise<void> {
    if (wide && !asking && performance.now() - shownAt.current < SETTLE_MS) return;
    const said = decision === 'returned' ? { remark, fieldNotes } : { remark: '' };
    await leaveBy(async () => {
      await decide(phone, {
        targetType,
        targetId: work.id,
        round: work.round,
        decision,
        movePin,
        ...said,
      });
      setAsking(null);
      const unsent = phone.status.get().online ? '' : ` · ${t('common:syncState.pending')}`;
      lastDecision.update({ words: `${t(`common:status.${decision}`)}: ${title}${unsent}` });
      await (wide ? moveOn(1) : goBack());
    });
  }

  function askForRemark(): void {
    if (leaving.current) return;
    // A remark that was emptied follows the notes again.
    if (written.remark?.trim() === '') draft.update({ remark: null });
    setAsking('remark');
  }

  function stopAsking(): void {
    setAsking(null);
    setError(null);
  }

  function approve(): unknown {
    if (leaving.current) return;
    return notes > 0 || remark.trim() ? setAsking('approve') : settle('approved');
  }

  const onKey = useEffectEvent((key: string) => {
    if (key === 'a' && open) approve();
    if (key === 'r' && open) askForRemark();
    if (key === 'n' || key === 'p') void skip(key === 'n' ? 1 : -1);
  });
  const focused = useIsFocused();
  // These run before the work is painted. A plain effect runs some time after, and a key pressed meanwhile is lost.
  useLayoutEffect(() => (wide && focused ? listenForKeys(onKey, 'screen') : undefined), [wide, focused]);
  useLayoutEffect(() => {
    shownAt.current = performance.now();
    // Space and the arrows scroll only what has the focus.
    if (HAS_KEYS) reveal?.content.current?.focus();
  }, [reveal]);

  const footer = open && (
    <>
      {wide && (
        <Text variant="small" color="quiet" style={styles.hint}>
          {HAS_KEYS && t('keys')}
        </Text>
      )}
      <Button kind="danger" label={t('return')} style={layout.sideAction} onPress={askForRemark} />
      <Button label={t('approve')} style={layout.mainAction} onPress={approve} />
    </>
  );
  const arrows = wide && place > 0 && listed.length > 1 && (
    <>
      <IconButton label={t('previousWork')} icon={ChevronLeft} color="onBand" onPress={() => skip(-1)} />
      <IconButton label={t('nextWork')} icon={ChevronRight} color="onBand" onPress={() => skip(1)} />
    </>
  );
  const first = (
    <>
      <Row>
        <View style={layout.spread}>
          <Text variant="strong">{authorName}</Text>
          <StatusStamp status={work.status} />
        </View>
        <Text variant="small" color="quiet">
          {formats.dateTime(work.submittedAt ?? work.updatedAt)}
        </Text>
      </Row>
      {review.decision && review.syncState !== 'synced' && (
        <Banner tone="waiting" icon={Smartphone} message={t('unsent')} />
      )}
      {work.qcRemark ? (
        <Banner tone="neutral" icon={Undo2} title={t(open ? 'lastRemark' : 'remark')} message={work.qcRemark} />
      ) : null}
      {summary}
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={place > 0 ? `${subtitle} · ${t('placeOf', { place, total: listed.length })}` : subtitle}
      onBack={goBack}
      actions={arrows}
      footer={footer}
      wide={wide}
      scroll={false}
    >
      {error && asking !== 'remark' ? <Banner tone="bad" message={error} /> : null}
      {open && written.failure ? <SaveFailure error={written.failure} onRetry={() => draft.update({})} /> : null}
      <View style={styles.columns}>
        {wide && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.side}>
            {first}
          </ScrollView>
        )}
        <ScrollView ref={reveal?.scroller} keyboardShouldPersistTaps="handled" style={layout.fill}>
          <View ref={reveal?.content} collapsable={false} tabIndex={-1} style={styles.answers}>
            {!wide && first}
            {children}
          </View>
        </ScrollView>
      </View>
      {wide && <DecisionNote />}
      {asking === 'remark' && (
        <Dialog
          title={t('returnTitle')}
          message={notes > 0 ? t('withNotes', { count: notes }) : undefined}
          onClose={stopAsking}
          actions={
            <>
              <TextField
                multiline
                autoFocus
                label={t('remark')}
                value={remark}
                error={error}
                maxLength={LIMITS.textLength}
                onChangeText={(typed) => draft.update({ remark: typed })}
                onKeyPress={onEnter(() => settle('returned'), { withCtrl: true })}
              />
              <Button label={t('send')} onPress={() => settle('returned')} />
              <Button kind="plain" label={t('common:cancel')} onPress={stopAsking} />
            </>
          }
        />
      )}
      {asking === 'approve' && (
        <Confirm
          title={t('dropNotes')}
          message={t('dropNotesMessage')}
          no={t('common:cancel')}
          onNo={stopAsking}
          yes={t('approve')}
          onYes={() => settle('approved')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.l },
  side: { flexGrow: 0, flexShrink: 0, width: 400 },
  answers: { outlineWidth: 0, outlineStyle: 'solid' },
  hint: { flex: 16 },
});
