import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadWorkspaces} from '../../../lib/services/sync/directory';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectWorkspace, selectWorkspaces} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectUser, workspaceChosen} from '../../../lib/store/session';
import type {RootScreenProps} from '../../../types/navigation';
import {
  Avatar,
  Button,
  ErrorState,
  LoadingState,
  Pill,
  Row,
  RowList,
} from '../../ui';
import {WorkspaceFrame} from './WorkspaceFrame';

export function WorkspacePickerScreen({
  navigation,
}: RootScreenProps<'WorkspacePicker'>): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const user = useAppSelector(selectUser);
  const workspaces = useAppSelector(selectWorkspaces);
  const currentId = useAppSelector(selectWorkspace)?.id;
  const {error, reload} = useLoad(
    useCallback(() => loadWorkspaces(runtime), [runtime]),
  );

  function choose(id: string): void {
    if (id === currentId) {
      navigation.goBack();
    } else {
      runtime.store.dispatch(workspaceChosen(id));
    }
  }

  return (
    <WorkspaceFrame title={t('welcome.picker.title')}>
      {!workspaces &&
        (error ? (
          <ErrorState message={error.message} onRetry={reload} />
        ) : (
          <LoadingState />
        ))}
      {workspaces && (
        <RowList>
          {workspaces.map(({id, name, ownerId}) => (
            <Row
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={t(
                ownerId === user?.id ? 'team.roles.owner' : 'team.roles.member',
              )}
              trailing={
                id === currentId ? (
                  <Pill
                    tone="info"
                    icon={faCheck}
                    label={t('welcome.picker.current')}
                  />
                ) : undefined
              }
              onPress={() => choose(id)}
            />
          ))}
        </RowList>
      )}
      <Button
        variant="outline"
        icon={faPlus}
        label={t('welcome.create.title')}
        onPress={() => navigation.navigate('CreateWorkspace')}
      />
    </WorkspaceFrame>
  );
}
