import {ruleMessages} from '@ninefold/core';
import {accounts} from './accounts';
import {calendar} from './calendar';
import {common} from './common';
import {device} from './device';
import {editor} from './editor';
import {feed} from './feed';
import {library} from './library';
import {manual} from './manual';
import {outcome} from './outcome';
import {settings} from './settings';
import {sync} from './sync';
import {team} from './team';
import {welcome} from './welcome';

export const en = {
  accounts,
  calendar,
  common,
  device,
  editor,
  feed,
  library,
  manual,
  outcome,
  rules: ruleMessages,
  settings,
  sync,
  team,
  welcome,
} as const;
