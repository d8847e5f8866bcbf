import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.box, styles.track]}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

/** A box for each step of a form. The words that say the same stand beside it. */
export function StepBoxes({ done, total, onBand }: { done: number; total: number; onBand?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.boxes}>
      {Array.from({ length: total }, (_, index) => index).map((step) => (
        <View
          key={step}
          style={[
            styles.box,
            styles.step,
            onBand && styles.bandBox,
            step < done && (onBand ? styles.bandDone : styles.done),
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: space.xs },
  box: { height: 10, borderWidth: 1, borderColor: colors.ink },
  step: { flex: 1 },
  track: { flexDirection: 'row', alignSelf: 'stretch' },
  done: { backgroundColor: colors.ink },
  bandBox: { borderColor: colors.onBandQuiet },
  bandDone: { backgroundColor: colors.onBand },
}));
