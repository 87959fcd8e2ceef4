import { ANNOUNCEMENT_LIFETIME_MS } from '@shared/content';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@shared/time';

import { addDays, getLocalDate, getLocalInstant } from '../dates';
import { listSuppressedTopics, type Audience } from './audience';
import type { ContentItem } from './library';

/** iOS keeps 64 pending notifications, and reminders take the other 56. */
const MAX_PENDING_COUNT = 8;
const DAYTIME = { start: '08:00', end: '19:00' };
const MIN_INTERVAL_MS = HOUR_MS;

/** The one notification of an announcement. */
export interface Delivery {
  announcementId: string;
  publishedAt: string;
  /** Random, because the system stores it and an announcement's id can name its subject. */
  notificationId: string;
  fireAt: string;
}

/** Returns the unexpired announcements meant for her, oldest first. Some may be for a later day. */
export function listAnnouncements(
  items: ContentItem[],
  { audience, topics, now }: { audience: Audience; topics: string[]; now: Date },
): ContentItem[] {
  const suppressedTopics = listSuppressedTopics(audience);
  return items
    .filter(
      ({ kind, topic, ageBands, publishedAt }) =>
        kind === 'announcement' &&
        topics.includes(topic) &&
        !suppressedTopics.includes(topic) &&
        (ageBands.length === 0 || ageBands.includes(audience.ageBand)) &&
        now.getTime() - Date.parse(publishedAt) < ANNOUNCEMENT_LIFETIME_MS,
    )
    .sort((first, second) => Date.parse(first.publishedAt) - Date.parse(second.publishedAt));
}

function deferToDaytime(instant: Date): Date {
  const date = getLocalDate(instant);
  if (instant >= getLocalInstant(date, DAYTIME.end)) {
    return getLocalInstant(addDays(date, 1), DAYTIME.start);
  }
  const dayStart = getLocalInstant(date, DAYTIME.start);
  return instant < dayStart ? dayStart : instant;
}

function findFireTime(earliestTime: Date, deliveries: Delivery[]): Date {
  const candidate = deferToDaytime(earliestTime);
  const conflict = deliveries.find(
    ({ fireAt }) => Math.abs(Date.parse(fireAt) - candidate.getTime()) < MIN_INTERVAL_MS,
  );
  return conflict
    ? findFireTime(addMilliseconds(new Date(conflict.fireAt), MIN_INTERVAL_MS), deliveries)
    : candidate;
}

interface DeliveryContext {
  previousDeliveries: Delivery[];
  /** Ids of the notifications that the system has not shown yet. */
  pendingIds: string[];
  now: Date;
  generateUuid(): string;
}

/**
 * Gives each announcement at most one notification. One that is no longer pending counts as shown,
 * whatever the clock says, so setting the clock back never repeats it.
 */
export function planDeliveries(
  announcements: ContentItem[],
  { previousDeliveries, pendingIds, now, generateUuid }: DeliveryContext,
): { shown: Delivery[]; pending: Delivery[] } {
  const shown = previousDeliveries.filter(
    ({ notificationId, fireAt }) =>
      !pendingIds.includes(notificationId) &&
      now.getTime() - Date.parse(fireAt) < ANNOUNCEMENT_LIFETIME_MS,
  );
  const pending = previousDeliveries.filter(
    ({ notificationId, announcementId, publishedAt }) =>
      pendingIds.includes(notificationId) &&
      announcements.some((item) => item.id === announcementId && item.publishedAt === publishedAt),
  );

  for (const { id, publishedAt } of announcements) {
    const deliveries = [...shown, ...pending];
    const isNew = !deliveries.some((delivery) => delivery.announcementId === id);
    if (!isNew || pending.length >= MAX_PENDING_COUNT) {
      continue;
    }
    const earliestTime = new Date(Math.max(now.getTime() + MINUTE_MS, Date.parse(publishedAt)));
    const fireTime = findFireTime(earliestTime, deliveries);
    // After its lifetime, a tap would open a list that no longer has the announcement.
    if (fireTime.getTime() - Date.parse(publishedAt) < ANNOUNCEMENT_LIFETIME_MS) {
      const fireAt = fireTime.toISOString();
      pending.push({ announcementId: id, publishedAt, notificationId: generateUuid(), fireAt });
    }
  }
  return { shown, pending };
}
