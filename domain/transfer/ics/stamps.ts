import {
  DAY,
  dateOfDay,
  isIsoDate,
  SECOND,
  type Instant,
} from '../../calendar';
import ICAL from 'ical.js';
import { Unreadable } from '../rota/findings';
import type { Component } from './file';

/** What a calendar and a clock show, counted as if the zone were UTC. */
export type Wall = number;
export type Zone = (wall: Wall) => Instant;

/** A date or a time as the file gives it. */
export interface Stamp {
  wall: Wall;
  allDay: boolean;
  /** Absent for a floating time, which follows the device. */
  tzid?: string;
}

export const UTC = 'UTC';

const STAMP = /^(\d{4}-\d\d-\d\d)(?:T(?:(\d\d:\d\d):(\d\d)?(Z)?|::))?$/;

export const dateOf = (wall: Wall) => dateOfDay(Math.floor(wall / DAY));

export function stampOf(value: unknown, tzid?: string): Stamp {
  const [, date, time, seconds = '00', utc] = STAMP.exec(String(value)) ?? [];
  const wall = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  if (Number.isNaN(wall) || dateOf(Date.parse(`${date}T00:00:00Z`)) !== date) {
    throw new Unreadable('It has a date or a time that can’t be read.');
  }
  return { wall, allDay: !time, tzid: utc ? UTC : tzid };
}

/** Every value of every `name` property, with the zone that it names. */
export const valuesIn = (component: Component, name: string) =>
  component.getAllProperties(name).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON() as [
      string,
      { tzid?: string },
      string,
      ...unknown[],
    ];
    return values.map((value) => ({ value, tzid }));
  });

export const stampsIn = (component: Component, name: string) =>
  valuesIn(component, name).map(({ value, tzid }) => stampOf(value, tzid));

export function durationOf(text: string) {
  if (!/^[+-]?P(?=.*\d)(\d+[WD])*(T(\d+[HMS])*)?$/.test(text.slice(0, 40))) {
    throw new Unreadable('Its length can’t be read.');
  }
  return ICAL.Duration.fromString(text).toSeconds() * SECOND;
}

export function checkYear(date: string) {
  if (!isIsoDate(date)) throw new Unreadable('Its year is out of range.');
}
