import { phone } from '../../fakes/phoneFiles';
import type { Behaviour, Fabric } from './fabric';
import type { Host } from './host';
import type { View } from './view';

/** The file that an image view shows, if there is one at its address. */
export function fileShownBy({ name, props }: View): string | undefined {
  const uri = props.source?.[0]?.uri;
  if (name !== 'RCTImageView' || !uri?.startsWith('file://')) return undefined;
  return phone.files.get(decodeURI(uri.slice('file://'.length)));
}

/** Nothing is decoded: an image loads if its file exists. */
export const images = (host: Host, fabric: Fabric): Behaviour => ({
  mounted(view) {
    if (view.name !== 'RCTImageView') return;
    const load = () => {
      if (fileShownBy(view) === undefined) fabric.emit(view, 'topError', { error: 'No such file' });
      else fabric.emit(view, 'topLoad', { source: view.props.source?.[0] });
      fabric.emit(view, 'topLoadEnd');
    };
    host.loop.add(load, { delay: host.device.answerMs });
  },
});
