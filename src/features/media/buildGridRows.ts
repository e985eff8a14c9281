import type { Media } from './types';

export type GridRow =
  | { type: 'heading'; key: string; date: string; actualPct: number | null }
  | { type: 'tiles'; key: string; items: Media[] };

/** Lays out `media`, which is sorted by date, as a heading and rows of tiles for each date. */
export function buildGridRows(media: Media[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  media.forEach((item, index) => {
    if (item.date !== media[index - 1]?.date)
      rows.push({ type: 'heading', key: item.date, date: item.date, actualPct: item.actual_pct });
    const lastRow = rows[rows.length - 1];
    if (lastRow?.type === 'tiles' && lastRow.items.length < columnCount) lastRow.items.push(item);
    else rows.push({ type: 'tiles', key: item.id, items: [item] });
  });
  return rows;
}

export function filterBySource(media: Media[], source: string | undefined): Media[] {
  return source ? media.filter((item) => item.source === source) : media;
}
