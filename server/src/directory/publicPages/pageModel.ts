import { formatPhoneNumber } from '../../shared/phone.js';
import type { Locale } from '../../shared/schemas.js';
import { collapseWhitespace } from '../../shared/text.js';
import type { ProfileCase } from '../dentistProfiles/dentistProfiles.schemas.js';
import { PAGE_MESSAGES } from './pageMessages.js';
import type { PageClinic, PageDentist } from './publicPages.repository.js';

// The approximate number of characters that search engines display of a description.
const MAX_DESCRIPTION_LENGTH = 160;

interface PageContent {
  url: string;
  dentist: PageDentist;
  clinics: PageClinic[];
  cases: ProfileCase[];
}

function summarizeText(text: string): string {
  const characters = Array.from(collapseWhitespace(text));
  const summary = characters.slice(0, MAX_DESCRIPTION_LENGTH).join('');
  return characters.length > MAX_DESCRIPTION_LENGTH
    ? `${summary.replace(/ \S*$/, '')}…`
    : summary;
}

function getDirectionsUrl({ lat, lng, address, city }: PageClinic): string {
  const destination = lat === null ? `${address}, ${city}` : `${lat},${lng}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`;
}

function buildClinicJsonLd(clinic: PageClinic) {
  const { lat: latitude, lng: longitude } = clinic;
  return {
    // In schema.org, Dentist is a place of business.
    '@type': 'Dentist',
    name: clinic.name,
    telephone: clinic.phone ?? undefined,
    address: {
      '@type': 'PostalAddress',
      streetAddress: clinic.address,
      addressLocality: clinic.city,
      addressCountry: clinic.country,
    },
    geo:
      latitude === null
        ? undefined
        : { '@type': 'GeoCoordinates', latitude, longitude },
  };
}

/** A script element decodes no HTML entities, so markup characters are written as JSON Unicode escapes. */
function serializeJsonLd(data: object): string {
  return JSON.stringify(data)
    .replaceAll('<', '\\u003c')
    .replaceAll('>', '\\u003e')
    .replaceAll('&', '\\u0026');
}

/** Returns the values that dentist.eta shows. */
export function buildPageModel(
  { url, dentist, clinics, cases }: PageContent,
  locale: Locale,
) {
  const messages = PAGE_MESSAGES[locale];
  const { name, bio, skills, photoFileId } = dentist;
  const getPhotoPath = (fileId: string) =>
    `${new URL(url).pathname}/photos/${fileId}`;
  const photoPath = photoFileId ? getPhotoPath(photoFileId) : undefined;
  const photoUrl = photoPath && new URL(photoPath, url).href;
  const cities = [...new Set(clinics.map(clinic => clinic.city))];
  const tagline =
    cities.length > 0
      ? `${messages.dentistIn} ${cities.join(messages.listSeparator)}`
      : messages.dentist;

  return {
    name,
    bio,
    skills,
    tagline,
    url,
    photoPath,
    photoUrl,
    title: `${name} · ${tagline}`,
    description: summarizeText(
      bio || [tagline, ...skills].join(messages.listSeparator),
    ),
    cases: cases.map(({ caption, beforeFileId, afterFileId }) => ({
      caption,
      photos: [
        { label: messages.before, path: getPhotoPath(beforeFileId) },
        { label: messages.after, path: getPhotoPath(afterFileId) },
      ],
    })),
    canBook: clinics.some(
      clinic => clinic.phone !== null || clinic.acceptsNewPatients,
    ),
    clinics: clinics.map(clinic => ({
      ...clinic,
      formattedPhone: clinic.phone && formatPhoneNumber(clinic.phone),
      directionsUrl: getDirectionsUrl(clinic),
    })),
    jsonLd: serializeJsonLd({
      '@context': 'https://schema.org',
      '@type': 'Person',
      name,
      url,
      image: photoUrl,
      jobTitle: PAGE_MESSAGES.en.dentist,
      description: bio || undefined,
      knowsAbout: skills,
      worksFor: clinics.map(buildClinicJsonLd),
    }),
  };
}
