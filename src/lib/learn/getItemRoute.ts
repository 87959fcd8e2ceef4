import { getItemKey, type ContentItem } from './library';

export function getItemRoute(item: ContentItem): string {
  switch (item.kind) {
    case 'article':
      return `/article/${item.id}`;
    case 'audio':
      return `/episode/${getItemKey(item)}`;
    case 'radio':
    case 'tv':
      return `/learn?section=${item.kind}`;
    case 'announcement':
      return '/reminders';
  }
}
