import {useMemo} from 'react';
import {createTimeFormat, type TimeFormat} from '../../lib/helpers/timeFormat';
import {usePlatform} from '../../lib/platform/context';
import {selectWorkspace} from '../../lib/store/directory';
import {useAppSelector} from '../../lib/store/hooks';

/** In the timezone of the workspace in use, unless another is given. */
export function useTimeFormat(timezone?: string): TimeFormat {
  const zone = useAppSelector(
    state => timezone ?? selectWorkspace(state)?.timezone ?? 'UTC',
  );
  const uses24Hours = usePlatform().clock.uses24Hours();
  return useMemo(
    () => createTimeFormat(zone, uses24Hours),
    [zone, uses24Hours],
  );
}
