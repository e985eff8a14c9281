import { useState } from 'react';

import { useIsOnline, type ReportValues } from '@/offline';

import { fetchNearbyReports } from '../services/reportService';
import type { NearbyReport } from '../types';

/** `duplicateOfId` is null for a different problem. The whole answer is null for "go back". */
export type NearbyAnswer = { duplicateOfId: string | null } | null;

type Prompt = { reports: NearbyReport[]; resolve?: (answer: NearbyAnswer) => void };

export function useNearbyPrompt() {
  const isOnline = useIsOnline();
  const [prompt, setPrompt] = useState<Prompt>({ reports: [] });

  /** Resolves without a question when nothing is nearby or the server cannot be asked. */
  async function askAboutNearbyReports(values: ReportValues): Promise<NearbyAnswer> {
    const { category, lat, lng, duplicate_of_id } = values;
    const reports = isOnline
      ? await fetchNearbyReports({ category, lat, lng }).catch(() => [])
      : [];
    if (reports.length === 0) return { duplicateOfId: duplicate_of_id ?? null };
    return new Promise((resolve) => setPrompt({ reports, resolve }));
  }

  function onAnswer(answer: NearbyAnswer) {
    prompt.resolve?.(answer);
    // The reports stay while the sheet animates out.
    setPrompt({ reports: prompt.reports });
  }

  const sheetProps = { isVisible: prompt.resolve !== undefined, reports: prompt.reports, onAnswer };
  return { askAboutNearbyReports, sheetProps };
}
