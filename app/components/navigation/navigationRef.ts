import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootParams} from '../../types/navigation';
import {setWaitingLink} from './waitingLink';

export const navigationRef = createNavigationContainerRef<RootParams>();

/** Opens a path such as `manual/<id>` as soon as its screen exists: at once, or after sign-in. */
export function openLink(path: string): void {
  setWaitingLink(path);
}
