import { View } from 'react-native';
import type { Box } from '../src/design-system/touch/box';

/** Gives views a place by their label. `measure` calls back at once, as NativeDOM.cpp does. */
export function layOut(boxOf: (label: string) => Box | undefined) {
  jest.mocked(View.prototype.measure).mockImplementation(function (this: View, report) {
    const label = this.props['aria-label'] ?? this.props.accessibilityLabel ?? '';
    const { left = 0, top = 0, width = 0, height = 0 } = boxOf(label) ?? {};
    report(0, 0, width, height, left, top);
  });
}
