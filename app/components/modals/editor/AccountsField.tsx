import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectAccounts,
  selectHasLoadedAccounts,
  selectIsOwner,
} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {AccountChips} from '../../shared';
import {Banner, Section, Text} from '../../ui';

/** More than these would push the post itself off a phone's screen, so they scroll in one row. */
const mostWrapped = 6;

interface AccountsFieldProps {
  accountIds: string[];
  /** A saved post has one account; a new one may go to several. */
  multiple: boolean;
  error?: string;
  onChange: (accountIds: string[]) => void;
}

export function AccountsField({
  accountIds,
  multiple,
  error,
  onChange,
}: AccountsFieldProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const accounts = useAppSelector(selectAccounts);
  const hasLoaded = useAppSelector(selectHasLoadedAccounts);
  const isOwner = useAppSelector(selectIsOwner);
  const [openedWith] = useState(accountIds);
  const isFew = accounts.length <= mostWrapped;
  const chosenFirst = [
    ...accounts.filter(({id}) => openedWith.includes(id)),
    ...accounts.filter(({id}) => !openedWith.includes(id)),
  ];
  const toggled = (id: string): string[] =>
    accountIds.includes(id)
      ? accountIds.filter(other => other !== id)
      : [...accountIds, id];

  return (
    <Section
      label={t(multiple ? 'editor.accounts.label' : 'editor.accounts.single')}
      aside={
        isFew
          ? undefined
          : t('editor.accounts.tally', {
              count: accountIds.length,
              total: accounts.length,
            })
      }
      error={error}>
      {accounts.length > 0 && (
        <AccountChips
          accounts={isFew ? accounts : chosenFirst}
          selectedIds={accountIds}
          multiple={multiple}
          wrap={isFew}
          onPress={id => onChange(multiple ? toggled(id) : [id])}
        />
      )}
      {!hasLoaded && (
        <Text color="quiet">{t('editor.accounts.notLoaded')}</Text>
      )}
      {hasLoaded && accounts.length === 0 && (
        <Banner
          icon={faLink}
          message={t(
            isOwner ? 'editor.accounts.none' : 'editor.accounts.noneForMember',
          )}
          action={
            isOwner
              ? {
                  label: t('editor.accounts.connect'),
                  onPress: () => navigation.navigate('Connect'),
                }
              : undefined
          }
        />
      )}
    </Section>
  );
}
