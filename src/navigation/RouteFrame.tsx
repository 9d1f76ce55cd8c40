import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow } from '../design-system/layout';
import { CrashGuard } from '../view/elements/CrashGuard';

const DOUBLE_TAP_MS = 300;

/** Done lies over the tab bar, so the second half of a double tap must not land there. */
function DoubleTapShield() {
  const navigation = useNavigation();
  const [up, setUp] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopOnBlur = navigation.addListener('blur', () => {
      clearTimeout(timer);
      setUp(true);
    });
    const stopOnFocus = navigation.addListener('focus', () => {
      timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    });
    return () => {
      clearTimeout(timer);
      stopOnBlur();
      stopOnFocus();
    };
  }, [navigation]);
  return up ? <View collapsable={false} style={styles.shield} /> : null;
}

/** Keeps a route's crash to itself, and a covered route out of a keyboard's reach. */
function RouteFrame({ shielded, children }: { shielded?: boolean; children: ReactElement }) {
  const navigation = useNavigation();
  const covered = !useIsFocused();
  return (
    <View style={flow.fill} {...{ inert: covered }}>
      <CrashGuard onLeave={() => navigation.canGoBack() && navigation.goBack()}>
        {children}
      </CrashGuard>
      {shielded && <DoubleTapShield />}
    </View>
  );
}

type Framed = { route: { name: string }; children: ReactElement };

export const tabFrame = ({ children }: Framed) => <RouteFrame>{children}</RouteFrame>;

export const stackFrame = ({ route, children }: Framed) => (
  <RouteFrame shielded={route.name === 'Tabs'}>{children}</RouteFrame>
);

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 84 },
});
