import {intlZone, isTimezone} from '@ninefold/core';
import regions from '../../locales/en/timezones.json';

export interface Zone {
  /** Europe/Lisbon */
  id: string;
  /** Lisbon */
  city: string;
  /** Portugal */
  region: string;
}

// Hermes cannot list its zones, so the app ships those of IANA's zone.tab (2025b).
const regionOf: Record<string, string> = regions;
const ids = Object.keys(regionOf);

export function describeZone(id: string): Zone {
  const city = id.slice(id.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return {id, city, region: regionOf[id] ?? id};
}

function wordsOf(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s/_,.()-]+/);
}

/**
 * The zones in which each typed word begins a word of the city, country or continent.
 * Whole words come first, so that India stands above the Indian Ocean.
 */
export function searchZones(query: string): Zone[] {
  const typed = wordsOf(query).filter(Boolean);
  const found = ids.map(describeZone).filter(({id, region}) => {
    const words = wordsOf(`${id} ${region}`);
    return typed.every(start => words.some(word => word.startsWith(start)));
  });
  const named = found.filter(({city, region}) =>
    typed.every(word => wordsOf(`${city} ${region}`).includes(word)),
  );
  return [...new Set([...named, ...found])];
}

const engineName = (timeZone?: string): string =>
  new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;

/** The device's zone by its present name: engines still report Asia/Kolkata as Asia/Calcutta. */
export function deviceZone(reported = engineName()): string {
  if (reported in regionOf) {
    return reported;
  }
  const [continent] = reported.split('/');
  const renamed = ids.find(
    id =>
      id.startsWith(`${continent}/`) &&
      isTimezone(id) &&
      engineName(intlZone(id)) === reported,
  );
  return renamed ?? 'UTC';
}

/** America/New York */
export function zoneLabel(id: string): string {
  return id.replace(/_/g, ' ');
}
