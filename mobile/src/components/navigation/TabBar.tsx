import { brandGradient, colors, radii, spacing } from '@spotlit/common/tokens';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { router, type Href } from 'expo-router';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

type OutlinedIconName<Name = IconName> = Name extends `${infer Filled}-outline`
  ? Filled & IconName
  : never;

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: OutlinedIconName;
  badgeCount?: number;
}

export interface CenterAction {
  label: string;
  icon: IconName;
  href: Href;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: Tab[];
  centerAction?: CenterAction;
}

const BAR_HEIGHT = 64;
const ACTION_SIZE = 54;
const ACTION_RISE = 20;

export function TabBar({
  tabs,
  centerAction,
  state,
  navigation,
  insets,
}: TabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const activeName = state.routes[state.index]?.name;

  const items = tabs.map((tab) => (
    <TabItem
      key={tab.name}
      tab={tab}
      isActive={tab.name === activeName}
      onPress={() => navigation.navigate(tab.name)}
    />
  ));
  if (centerAction) {
    items.splice(tabs.length / 2, 0, <CenterItem key="centerAction" {...centerAction} />);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <LinearGradient
        colors={[colors.transparent, colors.background]}
        locations={[0, 0.8]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.items}>
        <BlurView tint="dark" intensity={40} style={styles.glass}>
          <View style={styles.glassTint} />
        </BlurView>
        {items}
      </View>
    </View>
  );
}

function TabItem({ tab, isActive, onPress }: { tab: Tab; isActive: boolean; onPress: () => void }) {
  const color = isActive ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} size={23} color={color} />
        <View style={styles.badge}>
          <Badge count={tab.badgeCount ?? 0} />
        </View>
      </View>
      <Text variant="captionStrong" color={color} allowFontScaling={false} style={styles.label}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

function CenterItem({ label, icon, href }: CenterAction) {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={false}
      haptic="medium"
      onPress={() => router.navigate(href)}
      style={[styles.item, styles.centerItem]}
    >
      <LinearGradient
        colors={brandGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.action}
      >
        <Icon name={icon} size={26} />
      </LinearGradient>
      <Text variant="captionStrong" allowFontScaling={false} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Keeps scrolled text from showing in the gap below the bar.
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // The row includes the raised part of the action, because Android drops touches outside a parent.
  items: {
    height: BAR_HEIGHT + ACTION_RISE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
  glass: {
    ...StyleSheet.absoluteFill,
    top: ACTION_RISE,
    borderRadius: BAR_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  glassTint: { flex: 1, backgroundColor: colors.glass },
  item: {
    flex: 1,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 10,
  },
  centerItem: { minWidth: 76, height: BAR_HEIGHT + ACTION_RISE },
  action: {
    width: ACTION_SIZE,
    height: ACTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: `0 4px 18px ${colors.brandBorder}`,
  },
  label: { fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
  badge: { position: 'absolute', top: -5, left: 14 },
});
