import { type ComponentType, Suspense, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Icon, type IconName } from '../ui/Icon';
import { LoadingIndicator } from '../ui/Progress';
import { Text } from '../ui/Text';
import { SPACING, useColors } from '../ui/theme';

export interface HomeTab {
  key: string;
  title: string;
  icon: IconName;
  TabScreen: ComponentType;
}

export function HomeTabs({ tabs }: { tabs: HomeTab[] }) {
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const renderTabBar = () => (
    <View role="tablist" style={[styles.tabBar, { borderColor: colors.divider }]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.key}
          tab={tab}
          isSelected={index === selectedIndex}
          onPress={() => setSelectedIndex(index)}
        />
      ))}
    </View>
  );

  return (
    <TabView
      lazy
      swipeEnabled={false}
      animationEnabled={false}
      tabBarPosition="bottom"
      navigationState={{ index: selectedIndex, routes: tabs }}
      onIndexChange={setSelectedIndex}
      renderTabBar={renderTabBar}
      renderScene={({ route: { TabScreen } }) => (
        <ErrorBoundary>
          <Suspense fallback={<LoadingIndicator />}>
            <TabScreen />
          </Suspense>
        </ErrorBoundary>
      )}
    />
  );
}

interface TabButtonProps {
  tab: HomeTab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const colors = useColors();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Pressable
      role="tab"
      aria-label={tab.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tab,
        { borderColor: isSelected ? colors.accent : 'transparent' },
        pressed && { backgroundColor: colors.surface },
      ]}
    >
      <Icon name={tab.icon} color={color} />
      <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
        {tab.title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tabBar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm - 2,
    borderTopWidth: 2,
  },
  label: { minWidth: 52, textAlign: 'center', fontSize: 11, lineHeight: 14, fontWeight: '500' },
});
