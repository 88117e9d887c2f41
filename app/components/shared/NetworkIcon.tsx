import {faInstagram} from '@fortawesome/free-brands-svg-icons/faInstagram';
import {faXTwitter} from '@fortawesome/free-brands-svg-icons/faXTwitter';
import {networkLimits, type Network, type SocialAccount} from '@ninefold/core';
import type {ReactElement} from 'react';
import {i18n} from '../../locales';
import type {ColorName} from '../../styles/theme';
import {Icon, type IconDefinition} from '../ui';

export const networkIcons: Record<Network, IconDefinition> = {
  photo: faInstagram,
  shorttext: faXTwitter,
};

/** Says in words what the icon beside a handle shows. */
export function accountLabel({
  handle,
  network,
}: Pick<SocialAccount, 'handle' | 'network'>): string {
  return i18n.t('common.account.onNetwork', {
    handle,
    network: networkLimits[network].name,
  });
}

interface NetworkIconProps {
  network: Network;
  size?: number;
  color?: ColorName;
}

export function NetworkIcon({
  network,
  size = 15,
  color = 'quiet',
}: NetworkIconProps): ReactElement {
  return <Icon icon={networkIcons[network]} size={size} color={color} />;
}
