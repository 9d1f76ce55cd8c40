import { memo } from 'react';
import { View } from 'react-native';
import { flow } from '../../../design-system/layout';
import type { DayKey } from '../../../shared/utils/days';
import { CardsGiven, OtherCost } from '../Entry/CardSections';
import type { EntryForm } from '../Entry/entryForm';
import { WhoPaid } from '../Entry/till/Register';
import type { Till } from '../Entry/till/useTill';

interface Props extends EntryForm {
  till: Till;
  dayKey: DayKey;
  onFocus: () => void;
}

/** The seller's side of a trade, with the entry sheet's own fields. */
export const MyCards = memo(function Mine(props: Props) {
  const { till, ...entry } = props;
  return (
    <>
      <View style={flow.tight}>
        <CardsGiven {...entry} />
      </View>
      <WhoPaid form={entry.form} till={till} />
      <OtherCost form={entry.form} kind="tradein" />
    </>
  );
});
