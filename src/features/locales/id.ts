import { id as common } from '@/i18n/locales/id';
import { id as offline } from '@/offline/locales/id';

import { id as account } from '../account/locales/id';
import { id as alerts } from '../alerts/locales/id';
import { id as cameras } from '../cameras/locales/id';
import { id as comments } from '../comments/locales/id';
import { id as exports } from '../exports/locales/id';
import { id as follows } from '../follows/locales/id';
import { id as imports } from '../imports/locales/id';
import { id as introduction } from '../introduction/locales/id';
import { id as map } from '../map/locales/id';
import { id as media } from '../media/locales/id';
import { id as outbox } from '../outbox/locales/id';
import { id as progress } from '../progress/locales/id';
import { id as projectEditor } from '../project-editor/locales/id';
import { id as projectList } from '../project-list/locales/id';
import { id as projects } from '../projects/locales/id';
import { id as region } from '../region/locales/id';
import { id as reports } from '../reports/locales/id';
import { id as social } from '../social/locales/id';
import { id as staff } from '../staff/locales/id';
import { id as summary } from '../summary/locales/id';

export const id = {
  common,
  offline,
  account,
  alerts,
  cameras,
  comments,
  exports,
  follows,
  imports,
  introduction,
  map,
  media,
  outbox,
  progress,
  projectEditor,
  projectList,
  projects,
  region,
  reports,
  social,
  staff,
  summary,
};
