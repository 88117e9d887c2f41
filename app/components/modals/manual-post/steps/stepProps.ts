import type {MediaItem} from '@ninefold/core';
import type {HandProgress} from '../../../../lib/store/reminders';
import type {Scene} from '../scene';
import type {StepPlace} from './StepRow';

export type Progress = Omit<HandProgress, 'basis'>;

export interface StepProps extends Scene {
  slides: MediaItem[] | null;
  place: StepPlace;
  progress: Progress;
  isSaving: boolean;
  onProgress: (made: Progress) => void;
  /** Lets the team see who is on it. */
  onBegin: () => void;
}
