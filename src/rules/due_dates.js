import {getEndOfDay, getTimePart} from './wall_clock';

/** Returns the wall-clock time at which a to-do becomes overdue. */
export function getDeadline(dueAt) {
  return getTimePart(dueAt) ? dueAt : getEndOfDay(dueAt);
}

export function isOverdue({dueAt, done}, now) {
  return dueAt !== null && !done && getDeadline(dueAt) <= now;
}
