import type { OfficerRollCall, Verdict } from '../../OfficerClient';
import type { OfficerMode } from './officerSettingsStore';

const DEFAULT_COMMENTS: Record<
  'en' | 'ja',
  Partial<Record<Verdict, string>>
> = {
  en: {
    rejected: 'Do not drive. Stay where you are and call the office.',
    redo: "I can't read the display. Please measure again and retake the photo.",
  },
  ja: {
    rejected: '運転はせず、その場から事務所に電話してください。',
    redo: '表示が読み取れません。もう一度測定して、撮り直してください。',
  },
};

/** Returns null if the verdict is left to the panel. */
export function chooseVerdict(
  mode: OfficerMode,
  { readingMgL }: OfficerRollCall,
): Verdict | null {
  if (mode === 'automatic') return readingMgL === 0 ? 'approved' : 'rejected';
  return mode === 'manual' || mode === 'absent' ? null : mode;
}

export function getDefaultComment(verdict: Verdict): string | undefined {
  const language = navigator.language.startsWith('ja') ? 'ja' : 'en';
  return DEFAULT_COMMENTS[language][verdict];
}
