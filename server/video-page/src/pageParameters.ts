export type Language = 'ja' | 'en';

export interface PageParameters {
  token: string | null;
  language: Language;
  selfViewTopPx: number | null;
}

/** The parameters are in the URL fragment, which keeps the token out of requests and access logs. */
export function parsePageParameters(fragment: string): PageParameters {
  const parameters = new URLSearchParams(fragment.slice(1));
  const selfViewTopPx = parseFloat(parameters.get('selfViewTop') ?? '');
  return {
    token: parameters.get('token'),
    language: parameters.get('lang') === 'en' ? 'en' : 'ja',
    selfViewTopPx: Number.isFinite(selfViewTopPx) ? selfViewTopPx : null,
  };
}
