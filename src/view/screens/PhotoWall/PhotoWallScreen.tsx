import { Screen } from '../../elements/Screen';

export function PhotoWallScreen() {
  return <Screen title="PhotoWall">{null}</Screen>;
}
