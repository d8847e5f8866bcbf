import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { type Ink, Text } from './text';
import { size, space, themedStyles } from './theme';

/** A captioned stretch of sheet that holds rows. */
export function Section({
  title,
  end,
  children,
}: {
  title?: string;
  end?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <View style={styles.captionLine}>
          <Text role="heading" aria-level={2} variant="caption" color="quiet" style={styles.caption}>
            {title}
          </Text>
          {end}
        </View>
      ) : null}
      <View style={title ? styles.ruledTop : undefined}>{children}</View>
    </View>
  );
}

type RowProps = {
  icon?: Glyph;
  onPress?: () => void;
  /** Takes the place of a pressable row's chevron. */
  end?: ReactNode;
  children: ReactNode;
};

/** One ruled line of the sheet; its children stand one under another. */
export function Row({ icon, onPress, end, children }: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon glyph={icon} color={onPress ? 'ink' : 'quiet'} />}
      <View style={styles.body}>{children}</View>
      {end === undefined ? onPress && <Icon glyph={ChevronRight} color="quiet" /> : end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.row, pressed && styles.washed]}>
      {content}
    </Pressable>
  );
}

/** A printed caption with its value. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row>
      <View>
        <Text variant="small" color="quiet">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </View>
    </Row>
  );
}

type ChoiceProps = {
  label: string;
  chosen: boolean;
  onPress(): void;
  /** One of several that may be chosen together. */
  multiple?: boolean;
  disabled?: boolean;
};

/** A choice is a whole row, shown by a fill and a tick. */
export function ChoiceRow({ label, chosen, onPress, multiple = false, disabled = false }: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (chosen || pressed) && styles.washed]}
    >
      <View style={[styles.mark, !multiple && styles.round, chosen && styles.marked]}>
        {chosen && <Icon glyph={Check} color="onInk" size={size.smallIcon} />}
      </View>
      <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'ink' : 'text'} style={styles.body}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  captionLine: { flexDirection: 'row', alignItems: 'flex-end', paddingEnd: space.xs },
  caption: { flex: 1, paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: space.s },
  ruledTop: { borderTopWidth: 1, borderColor: colors.rule },
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colors.sheet,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  washed: { backgroundColor: colors.wash },
  body: { flex: 1, gap: space.xs },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: size.radius,
  },
  round: { borderRadius: 13 },
  marked: { backgroundColor: colors.ink, borderColor: colors.ink },
}));

type LinkRowProps = { title: string; detail?: string; icon?: Glyph; tone?: Ink; end?: ReactNode; onPress?: () => void };

/** A row that leads somewhere; without `onPress`, one that does not yet. */
export function LinkRow({ title, detail, icon, tone = 'quiet', end, onPress }: LinkRowProps): ReactElement {
  return (
    <Row icon={icon} end={end} onPress={onPress}>
      <View>
        <Text variant="strong" color={onPress ? 'ink' : 'quiet'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}
