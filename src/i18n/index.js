import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import en from './en';
import ko from './ko';

const TABLES = { en, ko };

// Values go in as they are: "$&" or "%{…}" in outside text must not be read as a pattern.
const i18n = new I18n(TABLES);
i18n.interpolate = (_, text, values) => text.replace(/%\{(\w+)\}/g, (__, name) => values[name]);

export const followDeviceLanguage = () => {
  const codes = getLocales().map(({ languageCode }) => languageCode);
  i18n.locale = codes.find((code) => code in TABLES) ?? 'en';
  return i18n.locale;
};

export const t = (key, values) => i18n.t(key, values);

const inLanguage = (korean, english) => (i18n.locale === 'ko' ? korean : (english ?? korean));

/** The name of a region or a provider. */
export const localName = ({ name, nameEn, displayName, displayNameEn }) =>
  inLanguage(name ?? displayName, nameEn ?? displayNameEn);

export const formatDate = (time) => format(time, t('format_date'));

/** The clock time, with the day when that is not today. */
export const formatTime = (time) => format(time, isToday(time) ? 'HH:mm' : t('format_day_time'));
