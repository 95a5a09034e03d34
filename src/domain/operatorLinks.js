// Schemes that belong to the system or a browser. A config must not make a tap dial or run code.
const SHARED_SCHEME =
  /^(about|android-app|app-?(prefs|settings)|blob|browser|callto|chrome.*|content|data|facetime.*|file.*|firefox.*|s?ftps?|geo|googlechromes?|https?|imessage|intent|itms.*|jar|javascript|mailto|maps|market|microsoft-edge.*|mms(to)?|package|prefs|shortcuts|sips?|sms(to)?|tel(prompt)?|vbscript|view-source|voicemail|webcal|wss?|wtai|x-.*):/i;

const APP_LINK = /^[a-z][a-z0-9+.-]*:[\x21-\x7e]*$/i;
const APP_STORE_URL = /^https:\/\/(apps|itunes)\.apple\.com\/\S+$/i;
const PLAY_STORE_URL = /^https:\/\/play\.google\.com\/store\/\S+$/i;
const PLAY_PACKAGE = /\/details\?(?:[^#]*&)?id=([A-Za-z]\w*(?:\.\w+)+)(?:[&#]|$)/;

export const isAppLink = (link) => APP_LINK.test(link) && !SHARED_SCHEME.test(link);
export const isAppStoreUrl = (url) => APP_STORE_URL.test(url);
export const isPlayStoreUrl = (url) => PLAY_STORE_URL.test(url);
export const isStoreSearch = (url) => /\/search\?/.test(url);

export const androidPackageOf = (provider) =>
  PLAY_PACKAGE.exec(provider.androidStoreUrl ?? '')?.[1] ?? null;
