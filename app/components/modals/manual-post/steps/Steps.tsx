import type {MediaItem} from '@ninefold/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {claimPost} from '../../../../lib/services/reminders/handWrites';
import {useRuntime} from '../../../../lib/services/useRuntime';
import {useAppSelector} from '../../../../lib/store/hooks';
import {progressMade} from '../../../../lib/store/reminders';
import {space} from '../../../../styles/theme';
import type {Scene} from '../scene';
import {CopyStep} from './CopyStep';
import {OpenStep} from './OpenStep';
import {SaveStep} from './SaveStep';
import type {Progress, StepProps} from './stepProps';

interface StepsProps {
  scene: Scene;
  slides: MediaItem[] | null;
  disabled: boolean;
}

export function Steps({scene, slides, disabled}: StepsProps): ReactElement {
  const runtime = useRuntime();
  const {post, member} = scene;
  const basis = [post.scheduledAt, ...post.mediaIds].join(' ');
  const stored = useAppSelector(state => state.reminders.progress[post.id]);
  const progress: Progress = stored?.basis === basis ? stored : {};
  const isSaving = useAppSelector(state => post.id in state.reminders.saving);
  const {copiedCaption = '', saved = [], trip} = progress;

  function onProgress(made: Progress): void {
    runtime.store.dispatch(progressMade({...made, basis, postId: post.id}));
  }

  function onBegin(): void {
    if (post.claimedBy !== member.userId) {
      void claimPost(runtime, post.id);
    }
  }

  const isNeedless = [post.caption === '', post.mediaIds.length === 0, false];
  const isDone = [
    post.caption === '' || post.caption === copiedCaption,
    post.mediaIds.every(id => saved.some(slide => slide.id === id)),
    trip !== undefined,
  ];
  const step = (index: number): StepProps => ({
    ...scene,
    slides,
    progress,
    isSaving,
    onProgress,
    onBegin,
    place: {
      position: index + 1,
      isDone: !!isDone[index],
      isNext: !disabled && isDone.indexOf(false) === index,
      disabled: disabled || !!isNeedless[index],
    },
  });

  return (
    <View style={styles.steps}>
      <CopyStep {...step(0)} />
      <SaveStep {...step(1)} />
      <OpenStep {...step(2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {gap: space.sm},
});
