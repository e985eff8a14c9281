import type { MediaKind } from '../../types';

export type GalleryPage = {
  key: string;
  kind: MediaKind;
  uri: string;
  thumbnailUri?: string;
  /** Read by screen readers. */
  label: string;
};

export type PagerProps = {
  pages: GalleryPage[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

export type PageProps = { page: GalleryPage; isCurrent: boolean };
