import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Notice } from '../../../design-system/components/Notice';
import { Txt } from '../../../design-system/components/Txt';
import { useWorking } from '../../../hooks/useWork';
import { stockTasks } from '../../../shared/redux/work/tasks';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WorkProgress } from '../../elements/shell/WorkProgress';
import { LastImportCard } from './LastImportCard';
import { Preview } from './Preview';
import { READING, useListPreview } from './useListPreview';

export function ImportCardsScreen() {
  const { preview, failure, choose, reread, close } = useListPreview();
  const busy = useWorking(stockTasks);
  const [fresh, setFresh] = useState(false);
  const reading = useWorking(READING) && <WorkProgress of={READING} />;

  function applied() {
    setFresh(true);
    close();
  }

  return (
    <Screen title="Import cards" subtitle={preview ? 'Nothing changes until Apply' : undefined}>
      {preview ? (
        <Preview
          preview={preview}
          reading={reading}
          onReread={reread}
          onApplied={applied}
          onCancel={close}
        />
      ) : (
        <ScreenScroll>
          {fresh && <LastImportCard fresh />}
          <Card title="Your stock, or a purchase, from one file">
            <Txt shade="inkSoft">
              Choose a CSV file from TCGplayer, ManaBox, Collectr, Dragon Shield, Moxfield, Deckbox,
              your shop system or your own spreadsheet. You see what will change first.
            </Txt>
            {failure !== undefined && <Notice tone="danger" message={failure} />}
            {reading}
            <WorkProgress of={stockTasks} />
            <Button
              label="Choose file"
              variant={fresh ? 'outline' : 'blue'}
              glyph={FileUp}
              disabled={busy || !!reading}
              onPress={choose}
            />
            <Txt type="small" shade="inkSoft">
              A spreadsheet needs a Name column. Set, Number, Variant, Condition, Quantity, Buy
              price and Sell price are optional.
            </Txt>
          </Card>
          {!fresh && <LastImportCard />}
        </ScreenScroll>
      )}
    </Screen>
  );
}
