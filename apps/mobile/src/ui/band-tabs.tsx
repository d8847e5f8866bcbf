import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Scroller } from './scroller';
import { Text } from './text';
import { size, space, themedStyles } from './theme';

/** `count` is null while it is being read. */
type Props<Key> = { tabs: { key: Key; label: string; count: number | null }[]; chosen: Key; onChange(key: Key): void };

/** Index tabs at the foot of a screen's band. They scroll sideways when long words need it. */
export function BandTabs<Key extends string>({ tabs, chosen, onChange }: Props<Key>): ReactElement {
  const styles = useStyles();
  return (
    <Scroller horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
      {tabs.map(({ key, label, count }) => (
        <Pressable
          key={key}
          role="tab"
          aria-selected={key === chosen}
          onPress={() => onChange(key)}
          style={({ pressed }) => [styles.tab, pressed && styles.pressed, key === chosen && styles.chosen]}
        >
          <Text variant="strong" color={key === chosen ? 'ink' : 'onBand'} maxFontSizeMultiplier={1.4}>
            {count ?? '…'}
          </Text>
          <Text variant="caption" color={key === chosen ? 'ink' : 'onBandQuiet'} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Pressable>
      ))}
    </Scroller>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { flexGrow: 1, paddingHorizontal: space.xs },
  tab: {
    flexGrow: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderTopLeftRadius: size.radius,
    borderTopRightRadius: size.radius,
  },
  pressed: { backgroundColor: colors.bandPressed },
  chosen: { backgroundColor: colors.desk },
}));
