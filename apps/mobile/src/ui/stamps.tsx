import type { SyncState } from '@field-service/client';
import type { Status } from '@field-service/domain';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clipboard from 'lucide-react-native/icons/clipboard';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { size, space, type Tone, useColors } from './theme';

type Mark = { tone: Tone; icon: Glyph };

/** Word, icon and colour together. `bare` leaves out the fill and border. */
export function Stamp({ tone, icon, label, bare }: Mark & { label: string; bare?: boolean }): ReactElement {
  const { text, fill } = useColors().tones[tone];
  return (
    <View style={[styles.stamp, !bare && [styles.boxed, { backgroundColor: fill, borderColor: text }]]}>
      <Icon glyph={icon} color={tone} size={bare ? size.smallIcon : 15} />
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const STATUS_MARKS: Record<Status, Mark> = {
  assigned: { tone: 'neutral', icon: Clipboard },
  draft: { tone: 'waiting', icon: Pencil },
  submitted: { tone: 'info', icon: Send },
  returned: { tone: 'bad', icon: Undo2 },
  approved: { tone: 'good', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function StatusStamp({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Stamp {...STATUS_MARKS[status]} label={t(`status.${status}`)} />;
}

const SYNC_MARKS: Record<SyncState, Mark> = {
  synced: { tone: 'good', icon: CloudCheck },
  pending: { tone: 'waiting', icon: Smartphone },
  failed: { tone: 'bad', icon: CloudAlert },
};

export function SyncBadge({ state }: { state: SyncState }): ReactElement {
  const { t } = useTranslation();
  return <Stamp bare {...SYNC_MARKS[state]} label={t(`syncState.${state}`)} />;
}

const styles = StyleSheet.create({
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  boxed: { paddingHorizontal: space.s, borderRadius: 2 },
  label: { flexShrink: 1 },
  count: { minWidth: 22, alignItems: 'center', paddingHorizontal: space.xs, borderRadius: size.radius },
});

/** A count of unread things, or nothing if there are none. */
export function UnreadCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const { ink } = useColors();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t('unread', { count })} style={[styles.count, { backgroundColor: ink }]}>
      <Text variant="caption" color="onInk" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export const WorkStamps = memo(function WorkStamps({
  status,
  syncState,
}: {
  status: Status;
  syncState: SyncState;
}): ReactElement {
  return (
    <View style={layout.spread}>
      <StatusStamp status={status} />
      <SyncBadge state={syncState} />
    </View>
  );
});
