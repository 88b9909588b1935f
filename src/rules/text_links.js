// Finds web addresses, e-mail addresses and phone numbers in plain text.
import {findPhoneNumbersInText} from 'libphonenumber-js/min';
import {find as findUrls} from 'linkifyjs';
import sortBy from 'lodash/sortBy';
import {isAllowedUrl} from './link_urls';

// North American numbers are often written without a country code anywhere.
const COMMON_REGION_CODE = 'US';

const MIN_PHONE_DIGITS = 7;
const MIN_UNASSIGNED_PHONE_DIGITS = 10;

const NON_PHONE_PATTERNS = [
  /^\d{1,2}([./-])\d{1,2}\1\d{4}(\s|$)/, // 14.03.2027
  /^[12]\d{3}([./-])\d{1,2}\1\d{1,2}(\s|$)/, // 2027-03-14
  /^[12]\d{3} ?[-–] ?[12]\d{3}$/, // 1990-2027
  /^\d+\.\d+$/, // 1234.5678
  /^[1-9]\d{0,2}(\.\d{1,3}){3}$/, // 192.168.10.100
];

const countDigits = text => text.replace(/\D/g, '').length;
const toPhoneUrl = text => `tel:${text.replace(/[^\d+]/g, '')}`;

function isPhoneNumber(text, number) {
  const isGrouped = /\D/.test(text);
  const minDigits = number.isValid()
    ? MIN_PHONE_DIGITS
    : MIN_UNASSIGNED_PHONE_DIGITS;
  return (
    (number.isValid() || isGrouped) &&
    countDigits(text) >= minDigits &&
    !NON_PHONE_PATTERNS.some(pattern => pattern.test(text))
  );
}

function findPhoneLinks(text, regionCode) {
  // The library would read ", 555…" as an extension, and "x12" as part of the text.
  const maskedText = text.replace(
    /[,;#~]|(?<=\d ?)(?:e(?=xt)|x)(?=\D{0,9}\d)/gi,
    '|',
  );
  return findPhoneNumbersInText(maskedText, {
    defaultCountry: regionCode,
    extended: true,
  })
    .map(({startsAt, endsAt, number}) => ({
      start: startsAt,
      end: endsAt,
      number,
      value: text.slice(startsAt, endsAt),
    }))
    .filter(({value, number}) => isPhoneNumber(value, number))
    .map(({start, end, value, number}) => ({
      start,
      end,
      // A local number is dialled as written, since its region is inferred.
      url: toPhoneUrl(value.includes('+') ? number.number : value),
    }));
}

function findUrlLinks(text) {
  return findUrls(text, {defaultProtocol: 'https'})
    .map(({start, end, href}) => ({start, end, url: href}))
    .filter(({url}) => isAllowedUrl(url));
}

/** Returns the region of the device's locale, such as "GB". */
export function getDeviceRegionCode() {
  const {locale} = new Intl.DateTimeFormat().resolvedOptions();
  return locale.match(/-([A-Z]{2})\b/)?.[1] ?? COMMON_REGION_CODE;
}

/** Returns `{start, end, url}` for each link, in order and without overlaps. */
export function findLinks(text, regionCode) {
  const regionCodes =
    countDigits(text) < MIN_PHONE_DIGITS
      ? []
      : [regionCode, COMMON_REGION_CODE];
  const links = findUrlLinks(text);
  for (const link of regionCodes.flatMap(code => findPhoneLinks(text, code))) {
    if (links.every(({start, end}) => end <= link.start || start >= link.end)) {
      links.push(link);
    }
  }
  return sortBy(links, 'start');
}

/** Returns the URL for an address that the user typed, or null. */
export function parseLinkAddress(address) {
  if (isAllowedUrl(address)) {
    return address;
  }
  if (/^\+?[\d ()-]+$/.test(address) && countDigits(address) >= 3) {
    return toPhoneUrl(address);
  }
  const [link] = findUrlLinks(address);
  return link?.start === 0 && link.end === address.length ? link.url : null;
}
