import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { inBrowser } from '../design-system/inBrowser';
import { flow } from '../design-system/layout';
import { Layer } from '../design-system/touch/Layer';
import { CrashGuard } from '../view/elements/shell/CrashGuard';

interface Framed {
  children: ReactElement;
}

interface Props extends Framed {
  underTabs?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Keeps a route's crash to itself, and a covered route out of a keyboard's reach. */
function RouteFrame({ underTabs, style, children }: Props) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  return (
    <View style={[flow.fill, style]} {...inBrowser({ inert: !focused })}>
      <Layer shown={focused} partial={underTabs}>
        <CrashGuard onLeave={() => navigation.canGoBack() && navigation.goBack()}>
          {children}
        </CrashGuard>
      </Layer>
    </View>
  );
}

/** A phone detaches the tabs that are not chosen. A browser would paint them under the one that is. */
const detached = inBrowser({ visibility: 'hidden' });

function TabFrame({ children }: Framed) {
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return (
    <RouteFrame underTabs style={!chosen && detached}>
      {children}
    </RouteFrame>
  );
}

export const tabFrame = ({ children }: Framed) => <TabFrame>{children}</TabFrame>;

export const stackFrame = ({ children }: Framed) => <RouteFrame>{children}</RouteFrame>;
