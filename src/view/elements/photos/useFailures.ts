import { shallowEqual } from 'react-redux';
import uniq from 'lodash-es/uniq';
import upperFirst from 'lodash-es/upperFirst';
import { useAsk } from '../../../design-system/components/Dialog';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  photoActions,
  selectFailures,
  type Failure,
} from '../../../shared/redux/photos/photoSlice';
import type { PhotoFault } from '../../../shared/services/photos/types';

const faultTexts: Record<PhotoFault, string> = {
  unreadable: 'it could not be read',
  notImage: 'it is damaged, or not a picture that this device can open',
  tooLarge: 'it is larger than 64 MB',
  noSpace: 'the device could not store it. Free some space and add it again',
  lost: 'it did not reach the app. Check for free space and add it again',
};

/** Each cause once, over the names of its photos. */
function namesByCause(failures: readonly Failure[]): string {
  return uniq(failures.map(failure => failure.fault))
    .map(fault => {
      const names = failures.flatMap(each => (each.fault === fault ? each.label : []));
      return `${upperFirst(faultTexts[fault])}:\n${names.join(', ')}`;
    })
    .join('\n\n');
}

/**
 * One message for however many photos were not added: in a form, or without an `ownerId` outside
 * any. Where there are several, `open` shows their names.
 */
export function useFailures(ownerId?: string) {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const failures = useAppSelector(state => selectFailures(state, ownerId), shallowEqual);
  const [first, second] = failures;
  if (!first) return undefined;
  const dismiss = () => dispatch(photoActions.failuresDismissed(failures));
  if (!second) {
    return { message: `${first.label} was not added: ${faultTexts[first.fault]}`, dismiss };
  }
  const message = `${failures.length} photos were not added`;
  async function open() {
    await ask({ title: message, message: namesByCause(failures), answers: [], cancel: 'Dismiss' });
    dismiss();
  }
  return { message, dismiss, open };
}
