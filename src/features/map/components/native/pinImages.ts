import type { ImageRequireSource } from 'react-native';

import type { PinStatus } from '../../pinStyles';

type PinImages = Record<PinStatus, Record<'regular' | 'selected', ImageRequireSource>>;

/** Image markers cost no view snapshot, unlike markers with children. */
export const pinImages: PinImages = {
  late: {
    regular: require('../../assets/late-regular.png'),
    selected: require('../../assets/late-selected.png'),
  },
  problematic: {
    regular: require('../../assets/problematic-regular.png'),
    selected: require('../../assets/problematic-selected.png'),
  },
  near_deadline: {
    regular: require('../../assets/near_deadline-regular.png'),
    selected: require('../../assets/near_deadline-selected.png'),
  },
  on_track: {
    regular: require('../../assets/on_track-regular.png'),
    selected: require('../../assets/on_track-selected.png'),
  },
  completed: {
    regular: require('../../assets/completed-regular.png'),
    selected: require('../../assets/completed-selected.png'),
  },
  submitted: {
    regular: require('../../assets/submitted-regular.png'),
    selected: require('../../assets/submitted-selected.png'),
  },
  in_review: {
    regular: require('../../assets/in_review-regular.png'),
    selected: require('../../assets/in_review-selected.png'),
  },
  in_progress: {
    regular: require('../../assets/in_progress-regular.png'),
    selected: require('../../assets/in_progress-selected.png'),
  },
  resolved: {
    regular: require('../../assets/resolved-regular.png'),
    selected: require('../../assets/resolved-selected.png'),
  },
  rejected: {
    regular: require('../../assets/rejected-regular.png'),
    selected: require('../../assets/rejected-selected.png'),
  },
};
