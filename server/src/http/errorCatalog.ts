import { SERVER_LIMITS } from '../limits.js';
import type { LocalizedText } from '../locale.js';

const PHOTO_MAX_MEGABYTES = SERVER_LIMITS.photoMaxBytes / 1024 / 1024;
const PHOTO_MAX_MEGAPIXELS = SERVER_LIMITS.photoMaxPixels / 1_000_000;

/** Every error code, with its HTTP status and the text that users see. */
export const ERROR_CATALOG = {
  validation_failed: {
    status: 400,
    en: 'Check your entries and try again.',
    ja: '入力内容を確認してください。',
  },
  malformed_request: {
    status: 400,
    en: 'The data sent could not be read. Try again.',
    ja: '送信内容を読み取れませんでした。もう一度お試しください。',
  },
  sign_in_code_invalid: {
    status: 400,
    en: 'That code is not correct.',
    ja: '確認コードが正しくありません。',
  },
  sign_in_code_expired: {
    status: 400,
    en: 'That code is no longer valid. Request a new one.',
    ja: 'この確認コードは無効になりました。コードを再送信してください。',
  },
  photo_invalid: {
    status: 400,
    en: 'The photo is damaged or is not a JPEG. Take it again.',
    ja: '写真が破損しているか、JPEG形式ではありません。撮り直してください。',
  },
  unauthenticated: {
    status: 401,
    en: 'Please sign in again.',
    ja: 'もう一度ログインしてください。',
  },
  forbidden: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    ja: 'この操作を行う権限がありません。',
  },
  not_on_roster: {
    status: 403,
    en: 'Not registered for this company.',
    ja: 'この会社に登録されていません。',
  },
  gallery_photo_not_allowed: {
    status: 403,
    en: 'Your company does not accept gallery photos. Use the camera.',
    ja: 'この会社ではアルバムの写真を使用できません。カメラで撮影してください。',
  },
  own_roll_call: {
    status: 403,
    en: 'Another officer must take your own roll call.',
    ja: 'ご自身の点呼は、ほかの点呼担当者が行う必要があります。',
  },
  own_trip: {
    status: 403,
    en: 'Another officer must close or correct your own trip.',
    ja: 'ご自身の運行の終了や修正は、ほかの点呼担当者が行う必要があります。',
  },
  company_not_found: {
    status: 404,
    en: 'Company code not found.',
    ja: '会社コードが見つかりません。',
  },
  not_found: {
    status: 404,
    en: 'This record was not found.',
    ja: '該当する記録が見つかりません。',
  },
  route_not_found: {
    status: 404,
    en: 'This address was not found on the server.',
    ja: '指定されたURLが見つかりません。',
  },
  photo_required: {
    status: 409,
    en: 'Take a photo of the detector before sending.',
    ja: '送信する前に検知器を撮影してください。',
  },
  draft_changed: {
    status: 409,
    en: "Your latest entries or photo didn't arrive. Send again.",
    ja: '最新の入力内容または写真が届いていません。もう一度送信してください。',
  },
  roll_call_not_draft: {
    status: 409,
    en: 'This roll call has been sent and can no longer be changed.',
    ja: 'この点呼は送信済みのため変更できません。',
  },
  roll_call_already_active: {
    status: 409,
    en: 'You already have a roll call in progress. Open it from Home.',
    ja: '進行中の点呼があります。ホームから開いてください。',
  },
  roll_call_not_queued: {
    status: 409,
    en: 'This roll call is no longer waiting for an officer.',
    ja: 'この点呼は現在、待機中ではありません。',
  },
  roll_call_already_joined: {
    status: 409,
    en: 'Another officer has taken this roll call.',
    ja: 'この点呼は、ほかの点呼担当者が対応しています。',
  },
  roll_call_not_in_session: {
    status: 409,
    en: 'This roll call has not started or has already ended.',
    ja: 'この点呼は開始前か、すでに終了しています。',
  },
  roll_call_not_finished: {
    status: 409,
    en: 'A roll call can be confirmed only after it has ended.',
    ja: '点呼が終了してから確認してください。',
  },
  video_not_connected: {
    status: 409,
    en: 'The video call did not connect. Verify by phone or in person.',
    ja: 'ビデオ通話が接続されていません。電話または対面で確認してください。',
  },
  departure_with_alcohol: {
    status: 409,
    en: 'A departure cannot be approved when alcohol is detected.',
    ja: '酒気帯びありの場合、出発は承認できません。',
  },
  already_on_duty: {
    status: 409,
    en: 'You are already on duty. Take the return roll call first.',
    ja: 'すでに運行中です。先に帰着点呼を行ってください。',
  },
  not_on_duty: {
    status: 409,
    en: 'This trip has not started or has already ended.',
    ja: 'この運行は出発前か、すでに終了しています。',
  },
  return_conflicts_with_trip: {
    status: 409,
    en: 'This return does not match the corrected trip. Ask for a redo.',
    ja: '帰着の内容が修正後の運行記録と合いません。再点呼を指示してください。',
  },
  request_already_pending: {
    status: 409,
    en: 'You already have a pending request of this type. Wait for the answer or withdraw it.',
    ja: '同じ種類の申請が承認待ちです。回答を待つか、申請を取り下げてください。',
  },
  request_already_submitted: {
    status: 409,
    en: 'This request was already sent with different details. Check it under Requests.',
    ja: 'この申請は別の内容で送信済みです。申請一覧を確認してください。',
  },
  request_not_pending: {
    status: 409,
    en: 'This request is no longer pending.',
    ja: 'この申請はすでに承認待ちではありません。',
  },
  request_not_open: {
    status: 409,
    en: 'This out-of-hours roll call is not open now. Check the agreed time or send a new request.',
    ja: 'この時間外点呼は現在受け付けていません。承認された日時を確認するか、改めて申請してください。',
  },
  request_too_large: {
    status: 413,
    en: 'The data sent is too large.',
    ja: '送信内容のサイズが大きすぎます。',
  },
  photo_too_large: {
    status: 413,
    en: `The photo must be at most ${PHOTO_MAX_MEGABYTES} MB and ${PHOTO_MAX_MEGAPIXELS} megapixels.`,
    ja: `写真は${PHOTO_MAX_MEGABYTES}MB以下、${PHOTO_MAX_MEGAPIXELS}メガピクセル以下にしてください。`,
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts.',
    ja: '試行回数が多すぎます。',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    ja: 'サーバーでエラーが発生しました。もう一度お試しください。',
  },
  database_unavailable: {
    status: 503,
    en: 'The server is temporarily unavailable. Try again in a moment.',
    ja: 'サーバーを一時的に利用できません。しばらくしてからお試しください。',
  },
  mail_unavailable: {
    status: 503,
    en: 'The e-mail could not be sent. Try again in a moment.',
    ja: 'メールを送信できませんでした。しばらくしてからお試しください。',
  },
  storage_unavailable: {
    status: 503,
    en: 'The server cannot save or load photos right now. Try again, and tell your manager if it continues.',
    ja: '現在、サーバーで写真の保存・読み込みができません。再度お試しのうえ、続く場合は管理者に連絡してください。',
  },
} as const satisfies Record<string, LocalizedText & { status: number }>;

export type ErrorCode = keyof typeof ERROR_CATALOG;
