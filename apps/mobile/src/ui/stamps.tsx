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
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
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
});
