import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faTableCells} from '@fortawesome/free-solid-svg-icons/faTableCells';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type {TabParams} from '../../types/navigation';
import type {IconDefinition} from '../ui';

export const tabIcons: Record<keyof TabParams, IconDefinition> = {
  Calendar: faCalendarDays,
  Feed: faTableCells,
  Library: faImages,
  Accounts: faUserGroup,
  Settings: faGear,
};
