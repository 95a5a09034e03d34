import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { josa } from 'es-hangul';
import { I18n } from 'i18n-js';
import { deviceLanguages } from './deviceLanguages';
import en from './en';
import ko from './ko';

const TABLES = { en, ko };

const i18n = new I18n(TABLES);
i18n.interpolate = (_, template) => template;

// A lookup is slow, and a screenful of markers makes hundreds. No text has more than two forms.
const templates = new Map();
const templateOf = (key, isOne) => {
  const id = `${i18n.locale}/${key}/${isOne}`;
  if (!templates.has(id)) templates.set(id, i18n.t(key, { count: isOne ? 1 : 2 }));
  return templates.get(id);
};

export const followDeviceLanguage = () => {
  i18n.locale = deviceLanguages().find((code) => code in TABLES) ?? 'en';
  return i18n.locale;
};

/** Values go in as they are: "$&" or "%{…}" in outside text must not be read as a pattern. */
export const t = (key, values) =>
  templateOf(key, values?.count === 1).replace(/%\{(\w+)\}/g, (_, name) => values[name]);

const inLanguage = (korean, english) => (i18n.locale === 'ko' ? korean : (english ?? korean));

/** The name of a region or a provider. */
export const localName = ({ name, nameEn, displayName, displayNameEn }) =>
  inLanguage(name ?? displayName, nameEn ?? displayNameEn);

/** A name with the particle that Korean puts after a sentence's topic. */
export const asTopic = (name) => (i18n.locale === 'ko' ? josa(name, '은/는') : name);

export const formatDate = (time) =>
  format(time, t(isThisYear(time) ? 'format_day' : 'format_date'));

/** The clock time, with the day when that is not today. */
export const formatTime = (time) => format(time, isToday(time) ? 'HH:mm' : t('format_day_time'));
