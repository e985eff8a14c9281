import { en as common } from '@/i18n/locales/en';
import { en as offline } from '@/offline/locales/en';

import { en as account } from '../account/locales/en';
import { en as alerts } from '../alerts/locales/en';
import { en as cameras } from '../cameras/locales/en';
import { en as comments } from '../comments/locales/en';
import { en as exports } from '../exports/locales/en';
import { en as follows } from '../follows/locales/en';
import { en as imports } from '../imports/locales/en';
import { en as introduction } from '../introduction/locales/en';
import { en as map } from '../map/locales/en';
import { en as media } from '../media/locales/en';
import { en as outbox } from '../outbox/locales/en';
import { en as progress } from '../progress/locales/en';
import { en as projectEditor } from '../project-editor/locales/en';
import { en as projectList } from '../project-list/locales/en';
import { en as projects } from '../projects/locales/en';
import { en as region } from '../region/locales/en';
import { en as reports } from '../reports/locales/en';
import { en as social } from '../social/locales/en';
import { en as staff } from '../staff/locales/en';
import { en as summary } from '../summary/locales/en';

export const en = {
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
