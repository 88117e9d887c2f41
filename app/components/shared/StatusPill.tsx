import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faForward} from '@fortawesome/free-solid-svg-icons/faForward';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {Post} from '@ninefold/core';
import type {ReactElement} from 'react';
import {i18n} from '../../locales';
import type {Tone} from '../../styles/theme';
import {Pill, type IconDefinition} from '../ui';

const looks = {
  draft: {icon: faPen, tone: 'neutral'},
  auto: {icon: faBolt, tone: 'info'},
  notify: {icon: faBell, tone: 'warning'},
  publishing: {icon: faPaperPlane, tone: 'action'},
  notified: {icon: faBell, tone: 'urgent'},
  published: {icon: faCheck, tone: 'success'},
  failed: {icon: faTriangleExclamation, tone: 'danger'},
  skipped: {icon: faForward, tone: 'neutral'},
} as const;

type Standing = Pick<Post, 'status' | 'publishMode'>;

/** A scheduled post shows how it will go out; any other shows its status. */
export function statusLook({status, publishMode}: Standing): {
  label: string;
  icon: IconDefinition;
  tone: Tone;
} {
  const name = status === 'scheduled' ? publishMode : status;
  return {...looks[name], label: i18n.t(`common.status.${name}`)};
}

interface StatusPillProps {
  post: Standing;
}

export function StatusPill({post}: StatusPillProps): ReactElement {
  return <Pill {...statusLook(post)} />;
}
