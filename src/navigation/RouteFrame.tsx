import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { inBrowser } from '../design-system/inBrowser';
import { flow } from '../design-system/layout';
import { Layer } from '../design-system/touch/Layer';
import { CrashGuard } from '../view/elements/shell/CrashGuard';

interface Framed {
  children: ReactElement;
}

/** Keeps a route's crash to itself, and a covered route out of a keyboard's reach. */
function RouteFrame({ underTabs, children }: Framed & { underTabs?: boolean }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  return (
    <View style={flow.fill} {...inBrowser({ inert: !focused })}>
      <Layer shown={focused} partial={underTabs}>
        <CrashGuard onLeave={() => navigation.canGoBack() && navigation.goBack()}>
          {children}
        </CrashGuard>
      </Layer>
    </View>
  );
}

export const tabFrame = ({ children }: Framed) => <RouteFrame underTabs>{children}</RouteFrame>;

export const stackFrame = ({ children }: Framed) => <RouteFrame>{children}</RouteFrame>;
