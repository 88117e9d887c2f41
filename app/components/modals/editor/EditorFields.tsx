import type {Network} from '@ninefold/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useWorkspace} from '../../../lib/store/hooks';
import {AccountsField} from './AccountsField';
import {CaptionField} from './CaptionField';
import {MediaField} from './MediaField';
import {PublishModes} from './PublishModes';
import type {Finding, Part} from './review';
import type {FormState} from './usePostForm';
import type {Review} from './useReview';
import {WhenField} from './WhenField';

interface EditorFieldsProps {
  postId?: string;
  state: FormState;
  review: Review;
}

export function EditorFields({
  postId,
  state: {form, change, tool, showTool},
  review,
}: EditorFieldsProps): ReactElement {
  const workspace = useWorkspace();
  const {
    subject: {targets, slides},
    findings,
    trackHeight,
  } = review;
  const networks: Network[] =
    targets.length > 0
      ? [...new Set(targets.map(({account}) => account.network))]
      : ['photo'];
  const about = (part: Part): Finding[] =>
    findings.filter(finding => finding.part === part);
  const errorIn = (part: Part): string | undefined =>
    about(part)
      .filter(({stops}) => stops.length > 0)
      .map(({message}) => message)
      .join('\n') || undefined;

  return (
    <>
      <View onLayout={trackHeight('accountIds')}>
        <AccountsField
          accountIds={form.accountIds}
          multiple={!postId}
          error={errorIn('accountIds')}
          onChange={accountIds => change({accountIds})}
        />
      </View>
      <View onLayout={trackHeight('mediaIds')}>
        <MediaField
          mediaIds={form.mediaIds}
          slides={slides}
          networks={networks}
          findings={about('mediaIds')}
          tool={tool}
          onShowTool={showTool}
          onChange={mediaIds => change({mediaIds})}
          onPostByHand={() => change({byHand: true})}
        />
      </View>
      <View onLayout={trackHeight('caption')}>
        <CaptionField
          caption={form.caption}
          networks={networks}
          error={errorIn('caption')}
          hint={about('caption')[0]?.message}
          onChange={caption => change({caption})}
        />
      </View>
      <WhenField
        when={form.when}
        workspace={workspace}
        accountIds={form.accountIds}
        postId={postId}
        error={errorIn('scheduledAt')}
        onChange={when => change({when})}
      />
      <PublishModes
        targets={targets}
        byHand={form.byHand}
        note={form.note}
        onChange={change}
      />
    </>
  );
}
