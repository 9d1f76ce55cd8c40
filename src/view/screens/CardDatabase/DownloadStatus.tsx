import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Notice } from '../../../design-system/components/Notice';
import { ProgressBar } from '../../../design-system/components/ProgressBar';
import { Txt } from '../../../design-system/components/Txt';
import { installCatalog } from '../../../shared/redux/catalog/catalogThunks';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';

/** A download's progress, or how it ended. `start` labels the button that begins one. */
export function DownloadStatus({ start }: { start?: string }) {
  const dispatch = useAppDispatch();
  const download = useAppSelector(state => state.catalog.download);
  if ('percent' in download) {
    return (
      <Card>
        <ProgressBar label="Card database download" fraction={download.percent / 100} />
        <Txt type="label" shade="inkSoft" align="center">
          {download.phase === 'fetching' ? 'Downloading' : 'Preparing'}… {download.percent}%
        </Txt>
      </Card>
    );
  }
  const label = download.phase === 'failed' ? 'Retry' : start;
  return (
    <>
      {download.phase === 'failed' && <Notice tone="danger" message={download.cause} />}
      {download.phase === 'unchanged' && <Notice tone="success" message="Already up to date" />}
      {label !== undefined && <Button label={label} onPress={() => dispatch(installCatalog())} />}
    </>
  );
}
