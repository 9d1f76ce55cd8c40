import type { Host } from './host';
import type { View } from './view';

const names = (text: string) => text.trim().split(/\s+/);

/**
 * Props that React Native or a library acts on in JavaScript, or on the other platform, and then
 * hands to the view all the same. The pattern is of views' names.
 */
const HANDED_ON: [RegExp, string[]][] = [
  [
    /./,
    names(`children ref style accessibilityElementsHidden importantForAccessibility
 accessibilityIgnoresInvertColors accessibilityLargeContentTitle accessibilityLiveRegion onAccessibilityEscape
 accessibilityShowsLargeContentViewer`),
  ],
  [/^RNSVG/, names(`className xmlns fill stroke strokeWidth strokeLinecap strokeLinejoin`)],
  [
    /ScrollView$/,
    names(`alwaysBounceHorizontal alwaysBounceVertical contentContainerStyle horizontal
      keyboardShouldPersistTaps onContentSizeChange
      scrollViewRef sendMomentumEvents`),
  ],
  // FlashList's own.
  [
    /ScrollView$/,
    names(`drawDistance getItemType keyExtractor maxItemsInRecyclePool onEndReached
      onEndReachedThreshold initialDrawBatchSize`),
  ],
  [/^RCTView$/, ['index']],
  [/ImageView$/, ['resizeMethod']],
  [/ProgressBar$/, names(`hidesWhenStopped size`)],
  [
    /TextInput/,
    names(`blurOnSubmit forwardedRef onChangeText onPress rejectResponderTermination
      underlineColorAndroid value`),
  ],
];

/** React's responder system, which is all in JavaScript. */
const RESPONDER = /^on(Responder|\w+ShouldSetResponder)/;

const known = new Map<string, Set<string>>();

function knownProps({ name, fiber }: View): Set<string> {
  const config = fiber?.stateNode?.canonical?.viewConfig;
  return new Set([
    ...Object.keys(config?.validAttributes ?? {}),
    ...Object.values(config?.directEventTypes ?? {}).map(type => type.registrationName),
    ...Object.values(config?.bubblingEventTypes ?? {}).flatMap(type =>
      Object.values(type.phasedRegistrationNames),
    ),
    ...HANDED_ON.flatMap(([pattern, props]) => (pattern.test(name) ? props : [])),
  ]);
}

/** React drops a prop that the native view lacks without a word, so it is looked for before that. */
export function checkProps(view: View, { device, fault }: Host) {
  const given = view.fiber?.stateNode?.canonical?.currentProps;
  if (!given) return;
  const key = `${device.platform} ${view.name}`;
  const valid = known.get(key) ?? knownProps(view);
  known.set(key, valid);
  for (const prop in given) {
    if (given[prop] === undefined || valid.has(prop) || RESPONDER.test(prop)) continue;
    fault(`${view.name} has no prop ${prop}`);
  }
}
