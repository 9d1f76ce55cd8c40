import { launchEarly } from '../src/runtimeStore';
import { stayOutOfBackForwardCache } from './backForwardCache';

stayOutOfBackForwardCache();
launchEarly();
import('./draw');
