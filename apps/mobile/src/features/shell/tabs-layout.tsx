import { ROLES, type Role } from '@field-service/domain';
import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Settings from 'lucide-react-native/icons/settings';
import { type ComponentType, type ReactElement, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useUser } from '../../session';
import { type Glyph, Icon, layout, ScreenNotices, size, space, Text, themedStyles, useIsWide } from '../../ui';
import { UnreadBadge } from '../messages/conversation-list-screen';
import { HostBanners } from './host-banners';

/** `Badge` is drawn on the icon's corner. */
type Tab = { name: string; icon: Glyph; roles: readonly Role[]; Badge?: ComponentType };

const TABS: Tab[] = [
  { name: 'jobs', icon: ClipboardList, roles: ['technician'] },
  { name: 'qc', icon: ClipboardCheck, roles: ['supervisor'] },
  { name: 'materials', icon: Package, roles: ['technician'] },
  { name: 'messages', icon: MessageSquare, roles: ROLES, Badge: UnreadBadge },
  { name: 'documents', icon: BookOpen, roles: ['technician', 'supervisor'] },
  { name: 'settings', icon: Settings, roles: ROLES },
];

function TabBar({ state, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { role } = useUser();
  const wide = useIsWide();
  return (
    <View style={wide ? [styles.rail, { paddingTop: insets.top }] : [styles.bar, { paddingBottom: insets.bottom }]}>
      {wide && (
        <View style={styles.railTab}>
          <Icon glyph={Refrigerator} color="ink" />
          <Text variant="heading" color="ink" maxFontSizeMultiplier={1}>
            {t('appName')}
          </Text>
        </View>
      )}
      <View role="tablist" style={!wide && styles.tabs}>
        {TABS.filter((tab) => tab.roles.includes(role)).map(({ name, icon, Badge }) => {
          const chosen = state.routes[state.index]?.name === name;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={chosen}
              onPress={() => router.navigate(`/${name}`)}
              style={({ pressed }) => [
                wide ? styles.railTab : styles.tab,
                chosen && styles.chosen,
                (pressed || (wide && chosen)) && styles.washed,
              ]}
            >
              <View>
                <Icon glyph={icon} color={chosen ? 'ink' : 'quiet'} />
                <View style={styles.badge}>{Badge && !wide && <Badge />}</View>
              </View>
              <Text
                variant={wide ? 'strong' : 'caption'}
                color={chosen ? 'ink' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={[wide && layout.fill, !chosen && styles.unchosen]}
              >
                {t(`tabs.${name}`)}
              </Text>
              {Badge && wide && <Badge />}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  const { role } = useUser();
  const everywhere = use(ScreenNotices);
  const notices = useMemo(
    () => (
      <>
        {everywhere}
        <HostBanners />
      </>
    ),
    [everywhere],
  );
  return (
    <ScreenNotices value={notices}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, roles }) => (
          <Tabs.Protected key={name} guard={roles.includes(role)}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </ScreenNotices>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.sheet, borderTopWidth: 1, borderColor: colors.rule, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  rail: { width: 220, gap: space.s, backgroundColor: colors.sheet, borderEndWidth: 1, borderColor: colors.rule },
  railTab: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    borderStartWidth: 4,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.ink },
  washed: { backgroundColor: colors.wash },
  unchosen: { fontWeight: '400' },
  badge: { position: 'absolute', top: -space.xs, left: space.l },
}));
