import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { links } from '../../../config/links';
import { Notice } from '../../../design-system/components/Notice';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';

const { privacy, terms, manageSubscription } = links;

const pages = [
  { label: 'Privacy policy', address: privacy },
  { label: 'Terms of use', address: terms },
  ...(manageSubscription
    ? [{ label: 'Manage subscription', address: () => manageSubscription }]
    : []),
];

/** The links that the stores require of an app with a subscription. */
export function PageLinks() {
  const [failed, setFailed] = useState<string>();

  async function open({ label, address }: (typeof pages)[number]) {
    setFailed(undefined);
    try {
      await Linking.openURL(address());
    } catch {
      setFailed(label);
    }
  }

  return (
    <View>
      <View style={styles.links}>
        {pages.map(page => (
          <Touch
            key={page.label}
            role="link"
            label={page.label}
            onPress={() => open(page)}
            style={styles.link}
          >
            <Txt type="label" shade="blueInk" align="center" style={styles.text}>
              {page.label}
            </Txt>
          </Touch>
        ))}
      </View>
      {failed !== undefined && <Notice tone="danger" message={`“${failed}” could not be opened`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { ...flow.wrap, justifyContent: 'center', rowGap: 0 },
  link: { ...flow.center, flexShrink: 1, paddingHorizontal: space.sm },
  text: { textDecorationLine: 'underline' },
});
