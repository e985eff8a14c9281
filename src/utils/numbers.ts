import { getLanguage, i18n } from '@/i18n/i18n';

const MINUS_SIGN = '−';

// Creating an Intl.NumberFormat is slow on Hermes, and lists format thousands of values.
const numberFormats = {
  en: new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 }),
  id: new Intl.NumberFormat('id-ID', { maximumFractionDigits: 2 }),
};

/** `1,250.5` or `1.250,5`, with at most two decimals. */
export function formatNumber(value: number): string {
  return numberFormats[getLanguage()].format(value);
}

/** `45.5%` or `45,5%`. */
export function formatPercent(value: number): string {
  return `${formatNumber(value)}%`;
}

/** `+8`, `−19.73` or `0`. */
export function formatSignedNumber(value: number): string {
  const magnitude = formatNumber(Math.abs(value));
  if (magnitude === '0') return magnitude;
  return `${value < 0 ? MINUS_SIGN : '+'}${magnitude}`;
}

/** A difference in percentage points: `−20 pts`. */
export function formatDeviation(value: number): string {
  return i18n.t('progress.points', { value: formatSignedNumber(value) });
}

/** `1.250.000.000` in both languages. */
export function formatRupiahDigits(amount: number): string {
  return numberFormats.id.format(amount);
}

/** `Rp 1.250.000.000` in both languages. */
export function formatRupiah(amount: number): string {
  return `Rp ${formatRupiahDigits(amount)}`;
}

/** Reads whole rupiah from typed or pasted text; a pasted `,00` suffix is not part of the amount. */
export function parseRupiah(text: string): number | null {
  const digits = text.replace(/,\d{1,2}\s*$/, '').replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

/** Reads `45,5` or `45.5`. Returns null for empty text and NaN for more than two decimals or other text. */
export function parsePercent(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  if (normalizedText === '') return null;
  return /^\d*\.?\d{0,2}$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
