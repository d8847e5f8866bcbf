import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openScanner, type Sighting } from '../../platform/scanner';
import { Banner, Button, layout, Sheet, size } from '../../ui';
import { AIM_BOX, startAiming } from './aim';
import { Viewfinder } from './viewfinder';

const styles = StyleSheet.create({
  over: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  box: {
    width: `${AIM_BOX.width * 100}%`,
    height: `${AIM_BOX.height * 100}%`,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    borderRadius: size.radius,
  },
  // Laid over the picture, so that longer words do not move the box while the user aims.
  hint: { position: 'absolute', start: 0, end: 0, bottom: 0 },
});

/** Codes may carry control characters as separators, which no answer can hold. */
const printable = (text: string): string =>
  Array.from(text, (character) => (character < ' ' ? ' ' : character))
    .join('')
    .trim();

/** Open for as long as it is rendered. It closes on the code that is held in its box. */
export function ScanSheet({ onScan, onClose }: { onScan(code: string): void; onClose(): void }): ReactNode {
  const { t } = useTranslation('capture');
  const [aim] = useState(startAiming);
  const [hint, setHint] = useState<'hint' | 'outside' | 'failed'>('hint');
  // A code that the reader cannot place may be a neighbour's, so the user decides.
  const [unplaced, setUnplaced] = useState<string | null>(null);
  const view = useRef({ width: 0, height: 0 });
  const hasRead = useRef(false);

  function take(code: string): void {
    if (hasRead.current) return;
    hasRead.current = true;
    onScan(code);
    onClose();
  }
  function see({ text, centre }: Sighting): void {
    const code = printable(text);
    const { width, height } = view.current;
    if (code === '') return;
    if (!centre || width === 0) {
      setUnplaced(code);
      return;
    }
    const verdict = aim(code, { x: centre.x / width - 0.5, y: centre.y / height - 0.5 }, performance.now());
    if (verdict === 'aimed') take(code);
    else setHint(verdict === 'outside' ? 'outside' : 'hint');
  }
  const latest = useRef(see);
  latest.current = see;
  const [scanner] = useState(() => openScanner((sighting) => latest.current(sighting)));

  return (
    <Sheet
      scroll={false}
      title={t('scan.title')}
      onClose={onClose}
      footer={
        unplaced && (
          <Button label={t('scan.use', { code: unplaced })} onPress={() => take(unplaced)} style={layout.fill} />
        )
      }
    >
      <Viewfinder
        {...scanner.props}
        onReady={(lens) => void scanner.watch(lens).catch(() => setHint('failed'))}
        onLayout={({ nativeEvent }) => {
          view.current = nativeEvent.layout;
        }}
      >
        <View style={styles.over}>
          <View style={styles.box} />
        </View>
        <View style={styles.hint}>
          <Banner pinned tone={hint === 'failed' ? 'bad' : 'info'} message={t(`scan.${hint}`)} />
        </View>
      </Viewfinder>
    </Sheet>
  );
}
