import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Hero } from '../../../design-system/components/Card';
import { HeroFigure } from '../../../design-system/components/Figures';
import { ListRow } from '../../../design-system/components/ListRow';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import type { ScreenProps } from '../../../navigation/routes';
import { owedEntryText, ownersOf, type OwedEntry } from '../../../shared/ledger/reports/owed';
import { linesText } from '../../../shared/ledger/reports/recordText';
import { shareStatement } from '../../../shared/redux/backup/report';
import { counted } from '../../../shared/utils/text';
import { DeletedBlank } from '../../elements/records/DetailParts';
import { percentText } from '../../elements/records/percentText';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';
import { ShareFile } from '../../elements/totals/ShareFile';
import { balanceLabel } from './OwedScreen';

const FIRST_PAGE = 100;

function EntryRow({ entry }: { entry: OwedEntry }) {
  const open = useOpenRecord();
  const money = useMoney();
  const { stored, name, units = 0, soldCents, ownerRate, cents } = entry;
  const what =
    owedEntryText(entry) + (soldCents === undefined ? '' : ` for ${money.show(soldCents)}`);
  const card = name && (linesText([{ name, units: Math.abs(units) }])[0] ?? name);
  const caption = [
    card && what,
    ownerRate !== undefined && percentText(ownerRate),
    useDates().short(stored[1].dayKey),
  ];
  return (
    <View style={styles.row}>
      <ListRow
        dense
        longCaption
        leading={null}
        title={card || what}
        caption={caption.filter(Boolean).join(' · ')}
        amount={money.signed(cents)}
        onPress={() => open(stored)}
      />
    </View>
  );
}

/** One owner's balance, what it is made of, and the ways to pay it and to show it to them. */
export function OwnerScreen({ navigation, route }: ScreenProps<'Owner'>) {
  const ledger = useLedger();
  const today = useToday();
  const { show } = useMoney();
  const padding = useScrollPadding();
  const owner = ownersOf(ledger).find(each => each.key === route.params.owner);
  const [enough, setEnough] = useState(FIRST_PAGE);
  if (!owner) {
    return (
      <Screen title="Owed">
        <DeletedBlank noun="owner’s last card" onLeave={navigation.goBack} />
      </Screen>
    );
  }
  const { name, balanceCents, held, entries } = owner;
  const header = (
    <View style={styles.header}>
      <Hero>
        <HeroFigure
          main
          label={balanceLabel(owner)}
          value={show(Math.abs(balanceCents))}
          testID="owed-balance"
        />
        <Txt type="label" shade="onHeroSoft">{`${counted(held, 'card')} still in stock`}</Txt>
      </Hero>
      <Button
        label="Record a payout"
        onPress={() =>
          navigation.navigate('PayoutForm', { dayKey: today, owner: name, dueCents: balanceCents })
        }
      />
      <ShareFile noun="statement" subject={name} share={to => shareStatement(owner, to)} />
    </View>
  );
  return (
    <Screen title={name}>
      <LongList
        data={entries.slice(-enough).reverse()}
        keyExtractor={({ stored }, at) => `${stored[1].id} ${at}`}
        renderItem={({ item }) => <EntryRow entry={item} />}
        onEndReached={() => enough < entries.length && setEnough(enough * 2)}
        ListHeaderComponent={header}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...flow.stack, paddingBottom: space.md },
  row: { paddingBottom: 6 },
});
