import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShield } from '../design-system/components/TapShield';
import { flow } from '../design-system/layout';
import { CrashGuard } from '../view/elements/shell/CrashGuard';

/** Keeps a route's crash to itself, and a covered route out of a keyboard's reach. */
function RouteFrame({ shielded, children }: { shielded?: boolean; children: ReactElement }) {
  const navigation = useNavigation();
  const covered = !useIsFocused();
  const [wasCovered, setWasCovered] = useState(covered);
  if (shielded && covered && !wasCovered) setWasCovered(true);
  return (
    <View style={flow.fill} {...{ inert: covered }}>
      <CrashGuard onLeave={() => navigation.canGoBack() && navigation.goBack()}>
        {children}
      </CrashGuard>
      {/* A sheet's Done lies over the tab bar. */}
      {shielded && wasCovered && !covered && <TapShield area={styles.tabBar} />}
    </View>
  );
}

type Framed = { route: { name: string }; children: ReactElement };

export const tabFrame = ({ children }: Framed) => <RouteFrame>{children}</RouteFrame>;

export const stackFrame = ({ route, children }: Framed) => (
  <RouteFrame shielded={route.name === 'Tabs'}>{children}</RouteFrame>
);

const styles = StyleSheet.create({
  tabBar: { left: 0, right: 0, bottom: 0, height: 84 },
});
