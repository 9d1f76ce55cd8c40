import isEqual from 'lodash-es/isEqual';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { inBrowser } from '../../../design-system/inBrowser';
import { flow } from '../../../design-system/layout';
import { Layer } from '../../../design-system/touch/Layer';
import { Rollover } from '../../../design-system/touch/rollover';
import { useTrailing } from '../../../hooks/useTrailing';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { closeEntry, type EntryRequest } from '../../../shared/redux/session/sessionSlice';
import { CrashGuard } from '../../elements/shell/CrashGuard';
import { EntrySheet } from './EntrySheet';
import { InFront } from './inFront';

const NEW_SALE: EntryRequest = { kind: 'sale' };

/** Props that put a layer out of the reach of screen readers, and of a browser's keyboard. */
const outOfReach = (out: boolean) => ({
  ...inBrowser({ inert: out }),
  'aria-hidden': out,
  collapsable: false,
});

function useSheet() {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => state.session.entry);
  const request = !entry.request || isEqual(entry.request, NEW_SALE) ? NEW_SALE : entry.request;
  const key = request === NEW_SALE ? `sale ${entry.turn}` : `other ${entry.turn}`;
  const asked = useMemo(() => ({ key, request }), [key, request]);
  const launched = useTrailing(true, false);
  // After a Done, the next blank sale is built once Sell has been drawn.
  const waiting = useDeferredValue(asked);
  const shown = entry.request ? asked : launched && waiting;
  const sheet = shown && (
    <CrashGuard key={shown.key} onLeave={() => dispatch(closeEntry())}>
      <EntrySheet request={shown.request} />
    </CrashGuard>
  );
  return { open: entry.request !== null, sheet };
}

/**
 * The entry sheet, over the stack. A blank sale always waits here out of sight, so Complete Sale
 * draws nothing new. The sheet steps aside for a route that is pushed while it is open.
 */
export function EntryLayer({ depth, children }: { depth: number; children: ReactNode }) {
  const { open, sheet } = useSheet();
  const [openedOver, setOpenedOver] = useState(depth);
  if (open ? depth < openedOver : depth !== openedOver) setOpenedOver(depth);
  const inFront = open && depth <= openedOver;
  useEffect(() => (inFront ? Keyboard.dismiss : undefined), [inFront]);
  return (
    <>
      <View style={flow.fill} {...outOfReach(inFront)}>
        <Layer shown={!inFront}>{children}</Layer>
      </View>
      <View style={[StyleSheet.absoluteFill, !inFront && styles.away]} {...outOfReach(!inFront)}>
        <Layer shown={inFront}>
          <InFront value={inFront}>
            <Rollover value>{sheet}</Rollover>
          </InFront>
        </Layer>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ away: { opacity: 0, pointerEvents: 'none' } });
