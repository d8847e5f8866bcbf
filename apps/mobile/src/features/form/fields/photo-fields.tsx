import { maxPhotos } from '@field-service/domain';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, layout, space, Text } from '../../../ui';
import { CameraSheet } from '../../capture/camera-sheet';
import { type FieldProps, useAnswer } from '../form-context';
import { Evidence, RemoveButton, useKeepCapture } from './evidence';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
  slot: { width: '48.5%', gap: 4 },
  empty: { minHeight: 116, flexDirection: 'column', borderStyle: 'dashed', paddingHorizontal: space.xs },
});

type TakenProps = { id: string; label: string; onRetake(): void; onRemove(): void };

function Taken({ id, label, onRetake, onRemove }: TakenProps): ReactNode {
  const { t } = useTranslation('form');
  return (
    <View>
      <Evidence id={id} label={label} />
      <View style={layout.row}>
        <Button kind="plain" label={t('photo.retake')} onPress={onRetake} style={layout.fill} />
        <RemoveButton onRemove={onRemove} />
      </View>
    </View>
  );
}

export function PhotoField({ field, label }: FieldProps): ReactNode {
  const { t } = useTranslation('form');
  const [value, setValue] = useAnswer('photo', field);
  const [taking, setTaking] = useState<{ replaces?: string } | null>(null);
  const keep = useKeepCapture(field);
  const ids = value ?? [];
  const most = maxPhotos(field);
  return (
    <>
      <View style={styles.grid}>
        {ids.map((id, index) => (
          <View key={id} style={styles.slot}>
            <Taken
              id={id}
              label={t('photo.numbered', { number: index + 1 })}
              onRetake={() => setTaking({ replaces: id })}
              onRemove={() => setValue(ids.filter((other) => other !== id))}
            />
          </View>
        ))}
        {ids.length < most && (
          <View style={ids.length === 0 ? layout.fill : styles.slot}>
            <Button
              kind="secondary"
              icon={Camera}
              label={t('photo.add')}
              onPress={() => setTaking({})}
              style={ids.length > 0 && styles.empty}
            />
          </View>
        )}
      </View>
      {most > 1 && ids.length > 0 && (
        <Text variant="small" color="quiet">
          {t('photo.count', { taken: ids.length, most })}
        </Text>
      )}
      {taking && (
        <CameraSheet
          title={label}
          onCapture={(capture) => keep(capture, taking.replaces)}
          onClose={() => setTaking(null)}
        />
      )}
    </>
  );
}

export function BeforeAfterField({ field, label }: FieldProps): ReactNode {
  const { t } = useTranslation('form');
  const [pair, setPair] = useAnswer('before_after', field);
  const [taking, setTaking] = useState<'before' | 'after' | null>(null);
  const keep = useKeepCapture(field);
  return (
    <View style={styles.grid}>
      {(['before', 'after'] as const).map((side) => (
        <View key={side} style={styles.slot}>
          <Text variant="small" color="quiet">
            {t(`photo.${side}`)}
          </Text>
          {pair?.[side] ? (
            <Taken
              id={pair[side]}
              label={t(`photo.${side}`)}
              onRetake={() => setTaking(side)}
              onRemove={() => setPair({ ...pair, [side]: null })}
            />
          ) : (
            <Button
              kind="secondary"
              icon={Camera}
              label={t(`photo.add_${side}`)}
              onPress={() => setTaking(side)}
              style={styles.empty}
            />
          )}
        </View>
      ))}
      {taking && (
        <CameraSheet
          title={t(`photo.title_${taking}`, { label })}
          onCapture={(capture) => keep({ ...capture, kind: taking })}
          onClose={() => setTaking(null)}
        />
      )}
    </View>
  );
}
