import { Screen } from '../../elements/Screen';

export function PhotoViewerScreen() {
  return <Screen title="PhotoViewer">{null}</Screen>;
}
